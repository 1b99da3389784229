import { useId, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { FIXED_COLOURS } from '@/constants/colours/palette';

const { white, black } = FIXED_COLOURS;

export function Bubble({ width, height }: { width: number; height: number }): ReactNode {
  const air = useId();
  const centre = { cx: width / 2, cy: height / 2 };
  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient id={air} cx="50%" cy="45%" r="55%">
          <Stop offset={0.45} stopColor={white} stopOpacity={0.55} />
          <Stop offset={1} stopColor={white} stopOpacity={0.95} />
        </RadialGradient>
      </Defs>
      <Ellipse
        {...centre}
        rx={width / 2 - 1}
        ry={height / 2 - 1}
        fill={`url(#${air})`}
        stroke={black}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
      <Ellipse cx={width * 0.4} cy={height * 0.28} rx={width * 0.16} ry={height * 0.09} fill={white} />
    </Svg>
  );
}
