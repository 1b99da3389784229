import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { Bubble } from '@/components/level/Bubble';
import type { Level } from '@/components/level/useLevel';
import { Numeral } from '@/components/ui/Numeral';
import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';
import { radialTicks, steps } from '@/lib/drawing';
import { bubbleTravel, isLevel, LEVEL_WITHIN_DEG, worstOf } from '@/lib/level/tilt';

const RINGS_DEG = [5, 10, 45];
const BEZEL = 20;

export function Bullseye({ size, level: { live, miss } }: { size: number; level: Level }): ReactNode {
  const { tw, colours, hue } = useLook();
  const liquid = useId();
  const isGood = useStore(live, (reading) => reading !== null && isLevel(worstOf(reading)));
  const { deep, solid, bright, pale } = HUES[isGood ? 'green' : hue];
  const outer = size / 2;
  const radius = outer - BEZEL;
  const bubble = radius * 0.34;
  const reach = radius - bubble / 2;
  const gate = reach * bubbleTravel(LEVEL_WITHIN_DEG) + bubble / 2;

  const floated = useAnimatedStyle(() => {
    const { x, y } = miss.get();
    const degrees = Math.hypot(x, y);
    const perDegree = degrees === 0 ? 0 : (reach * bubbleTravel(degrees)) / degrees;
    return { transform: [{ translateX: x * perDegree }, { translateY: -y * perDegree }] };
  });

  return (
    <View aria-hidden style={tw('items-center justify-center')}>
      <Svg width={size} height={size} viewBox={`${-outer} ${-outer} ${size} ${size}`}>
        <Defs>
          <RadialGradient id={liquid} cx="50%" cy="50%" r="50%">
            <Stop offset={0.2} stopColor={pale} />
            <Stop offset={0.86} stopColor={bright} />
            <Stop offset={1} stopColor={solid} />
          </RadialGradient>
        </Defs>
        <Circle r={outer - 0.5} fill={colours.card} stroke={colours.edge} />
        <Path
          d={radialTicks(steps(0, 355, 5), radius + 5, radius + 10)}
          stroke={colours.quiet}
          strokeOpacity={0.6}
        />
        <Path
          d={radialTicks(steps(0, 315, 45), radius + 5, radius + 15)}
          stroke={colours.secondary}
          strokeWidth={2}
        />
        <Circle r={radius} fill={`url(#${liquid})`} stroke={deep} strokeOpacity={0.5} strokeWidth={1.5} />
        <Path d={radialTicks(steps(0, 270, 90), gate, radius)} stroke={deep} strokeOpacity={0.45} />
        {RINGS_DEG.map((degrees) => (
          <Circle
            key={degrees}
            r={reach * bubbleTravel(degrees)}
            fill="none"
            stroke={deep}
            strokeOpacity={0.3}
          />
        ))}
        {RINGS_DEG.map((degrees) => (
          <Numeral key={degrees} x={4} y={9 - reach * bubbleTravel(degrees)} anchor="start" tone="black">
            {`${degrees}°`}
          </Numeral>
        ))}
        <Circle r={gate} fill="none" stroke={deep} strokeWidth={2.5} />
      </Svg>
      <Animated.View style={[tw('absolute'), floated]}>
        <Bubble width={bubble} height={bubble} />
      </Animated.View>
    </View>
  );
}
