import { useId, type ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';

/** Far to near, each 100 wide and rising up to 100 from its foot. */
const RIDGES = [
  'M0 0V-48L9-66L15-57L29-100L38-72L43-79L57-46L70-74L79-58L90-82L100-60V0z',
  'M0 0V-40L7-32L19-55L27-40L33-45L45-26L56-50L62-41L67-46L82-24L100-44V0z',
  'M0 0V-16Q14-32 32-18T66-17T100-20V0z',
];

export function Hills({ width, height }: Size): ReactNode {
  const { deep, solid } = HUES[useLook().hue];
  const sky = useId();
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={sky} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={deep} />
          <Stop offset={0.8} stopColor={solid} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${sky})`} />
      <G transform={`translate(0 ${height}) scale(${width / 100} ${height / 330})`}>
        {RIDGES.map((ridge) => (
          <Path key={ridge} d={ridge} fill={deep} fillOpacity={0.5} />
        ))}
      </G>
    </Svg>
  );
}
