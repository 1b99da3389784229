import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Bubble } from '@/components/level/Bubble';
import type { Miss } from '@/components/level/useLevel';
import { Numeral } from '@/components/ui/Numeral';
import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';
import { bubbleTravel } from '@/lib/level/tilt';

const NUMBERED = [1, 2, 5, 10, 45];
const UNNUMBERED = [0.5, 1.5, 3, 4, 7.5, 15, 20];
/** On a short vial the others would run together. */
const SPARSE = { marks: [2, 10, 45], belowReach: 90 };
const RIM = 12;
const SCALE_HEIGHT = 34;

const bothWays = (marks: number[]): number[] => marks.flatMap((degrees) => [-degrees, degrees]);

type Props = { width: number; height: number; axis: keyof Miss; gateDeg: number; miss: SharedValue<Miss> };

/** A tube of the accent's colour in its housing, with the high end on the right. */
export function Vial({ width, height, axis, gateDeg, miss }: Props): ReactNode {
  const { tw, colours, hue } = useLook();
  const liquid = useId();
  const { deep, solid, bright, pale } = HUES[hue];
  const tube = { x: RIM, y: RIM, width: width - 2 * RIM, height: height - RIM - SCALE_HEIGHT };
  const bubbleWidth = Math.min(tube.height, width * 0.22);
  const bubble = { width: bubbleWidth, height: bubbleWidth * 0.72 };
  const reach = (tube.width - bubble.width) / 2;
  const at = (degrees: number): number => width / 2 + reach * bubbleTravel(degrees);
  const ticks = (marks: number[], length: number): string =>
    marks.map((degrees) => `M${at(degrees)} ${height - SCALE_HEIGHT + 4}v${length}`).join('');
  const gates = [-1, 1].map(
    (side) => `M${at(side * gateDeg) + (side * bubble.width) / 2} ${RIM}v${tube.height}`,
  );
  const floated = useAnimatedStyle(() => ({
    transform: [{ translateX: reach * bubbleTravel(miss.get()[axis]) }],
  }));
  const rest = { left: (width - bubble.width) / 2, top: RIM + (tube.height - bubble.height) / 2 };

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={liquid} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={solid} />
            <Stop offset={0.2} stopColor={bright} />
            <Stop offset={0.55} stopColor={pale} />
            <Stop offset={0.85} stopColor={bright} />
            <Stop offset={1} stopColor={solid} />
          </LinearGradient>
        </Defs>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={24}
          fill={colours.card}
          stroke={colours.edge}
        />
        <Rect
          {...tube}
          rx={tube.height / 2}
          fill={`url(#${liquid})`}
          stroke={deep}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        <Rect
          x={RIM + tube.height / 2}
          y={RIM + 5}
          width={tube.width - tube.height}
          height={3}
          rx={1.5}
          fill={colours.white}
          opacity={0.45}
        />
        <Path d={gates.join('')} stroke={deep} strokeWidth={2.5} />
        <Path d={ticks(bothWays(UNNUMBERED), 5)} stroke={colours.quiet} />
        <Path d={ticks([0, ...bothWays(NUMBERED)], 9)} stroke={colours.secondary} strokeWidth={1.5} />
        {[0, ...bothWays(reach < SPARSE.belowReach ? SPARSE.marks : NUMBERED)].map((degrees) => (
          <Numeral key={degrees} x={at(degrees)} y={height - 12} turn={axis === 'y' ? 90 : 0}>
            {Math.abs(degrees)}
          </Numeral>
        ))}
      </Svg>
      <Animated.View testID={`bubble-${axis}`} style={[tw('absolute'), rest, floated]}>
        <Bubble {...bubble} />
      </Animated.View>
    </View>
  );
}
