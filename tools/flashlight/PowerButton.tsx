import { useId, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { Tappable } from '@/components/ui/Tappable';
import { HUES } from '@/constants/colours/accents';
import { TORCH_COLOURS } from '@/constants/colours/torch';
import { useLook } from '@/context/look';
import { clamp } from '@/lib/clamp';
import { radialTicks, steps } from '@/lib/drawing';

const POWER_SIGN = 'M-16-19a26 26 0 1 0 32 0M0-30V0';
const KNURLING = radialTicks(steps(0, 354, 6), 77, 83);

export function PowerButton({ isOn, onPress }: { isOn: boolean; onPress: () => void }): ReactNode {
  const { tw, colours, hue } = useLook();
  const { deep, bright } = HUES[hue];
  const id = useId();
  const size = clamp(Math.round(useWindowDimensions().height * 0.2), 128, 184);
  const [faceTop, faceBottom] = isOn ? [TORCH_COLOURS.filament, bright] : [colours.card, colours.page];
  return (
    <Tappable label={isOn ? 'Turn off' : 'Turn on'} onPress={onPress} style={tw('rounded-full')}>
      <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.8} stopColor={bright} stopOpacity={0.8} />
            <Stop offset={1} stopColor={bright} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}face`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={faceTop} />
            <Stop offset={0.85} stopColor={faceBottom} />
          </LinearGradient>
        </Defs>
        {isOn && <Circle r={100} fill={`url(#${id}glow)`} />}
        <Circle r={88} fill={isOn ? bright : colours.card} stroke={isOn ? bright : colours.edge} />
        <Path d={KNURLING} stroke={isOn ? deep : colours.quiet} strokeOpacity={0.45} strokeWidth={1.5} />
        <Circle r={70} fill={`url(#${id}face)`} stroke={isOn ? faceTop : colours.accent} strokeWidth={3} />
        <Path
          d={POWER_SIGN}
          fill="none"
          stroke={isOn ? deep : colours.accent}
          strokeWidth={8}
          strokeLinecap="round"
        />
      </Svg>
    </Tappable>
  );
}
