import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { onDial, pathPoint, radialTicks, steps } from '@/lib/drawing';
import { formatMark } from '@/lib/meter/display';
import { placeOn, type Scale } from '@/lib/meter/scale';

const END_DEG = 108;
/** The face is a disc with its foot cut off. This is its height in radii. */
export const DIAL_HEIGHT = 1.52;
/** How far in from the edge the ticks and numerals reach. */
export const DIAL_RIM = 74;

export const angleOn = (scale: Scale, value: number): number =>
  END_DEG * ((2 * placeOn(scale, value)) / (scale.marks.length - 1) - 1);

const arc = (degrees: number, radius: number): string =>
  `M${pathPoint(onDial(-degrees, radius))}A${radius} ${radius} 0 1 1 ${pathPoint(onDial(degrees, radius))}`;

function face(radius: number): string {
  const foot = (x: number): string => pathPoint({ x: x * radius, y: (DIAL_HEIGHT - 1) * radius });
  const start = pathPoint(onDial(-114, radius));
  return `${arc(114, radius)}Q${foot(0.863)} ${foot(0.74)}L${foot(-0.74)}Q${foot(-0.863)} ${start}Z`;
}

/** At round values, so that they bunch up as a logarithmic scale does. */
const fineValues = ({ marks }: Scale): number[] =>
  marks.slice(1).flatMap((high, index) => {
    const low = marks[index];
    return steps(low, high, high === low * 10 ? low : (high - low) / 10);
  });

export function Dial({ radius, scale }: { radius: number; scale: Scale }): ReactNode {
  const { colours } = useLook();
  const { mark } = useNumbers();
  const band = useId();
  const [width, height] = [radius * 2, radius * DIAL_HEIGHT];
  const ticks = (values: readonly number[], length: number): string =>
    radialTicks(
      values.map((value) => angleOn(scale, value)),
      radius - 24 - length,
      radius - 24,
    );
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`${-radius} ${-radius} ${width} ${height}`}>
      <Defs>
        <LinearGradient id={band} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={colours.accentGlow} stopOpacity={0.25} />
          <Stop offset={0.55} stopColor={colours.accentGlow} stopOpacity={0.8} />
          <Stop offset={1} stopColor={colours.accent} />
        </LinearGradient>
      </Defs>
      {/* The light meter's camera is aimed through the face. */}
      <Path d={face(radius - 1)} fill={colours.card} fillOpacity={0.82} stroke={colours.outline} />
      <Path
        d={arc(END_DEG, radius - 14)}
        fill="none"
        stroke={`url(#${band})`}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path d={ticks(fineValues(scale), 6)} stroke={colours.quiet} strokeOpacity={0.6} />
      <Path d={ticks(scale.marks, 12)} stroke={colours.secondary} strokeWidth={2} />
      {scale.marks.map((value) => (
        <Numeral key={value} {...onDial(angleOn(scale, value), radius - 54)} size={12}>
          {formatMark(value, mark)}
        </Numeral>
      ))}
    </Svg>
  );
}
