import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { cardinalOf } from '@/lib/bearing';
import { onDial, pathPoint, radialTicks, steps } from '@/lib/drawing';

/** The dial is drawn in these units and scaled to fit. */
export const DIAL_BOX = '-150 -150 300 300';

/** One half of each of a star's points, so that the halves can be shaded apart. */
const facets = (angles: number[], length: number, side: number): string =>
  angles
    .map((angle) => `M0 0L${pathPoint(onDial(angle, length))}L${pathPoint(onDial(angle + side * 45, 16))}Z`)
    .join('');

/** The card that turns, with a mark at the locked bearing. */
export function Rose({ size, locked }: { size: number; locked: number | null }): ReactNode {
  const { colours } = useLook();
  const points = [
    { angles: steps(45, 315, 90), length: 42, fill: colours.edge },
    { angles: [90, 180, 270], length: 64, fill: colours.secondary },
    { angles: [0], length: 64, fill: colours.accent },
  ];
  return (
    <Svg width={size} height={size} viewBox={DIAL_BOX}>
      <Circle r={139} fill={colours.card} stroke={colours.edge} />
      <Circle r={96} fill={colours.field} stroke={colours.outline} />
      <Circle r={52} fill="none" stroke={colours.outline} />
      <Path d={radialTicks(steps(0, 358, 2), 128, 134)} stroke={colours.quiet} strokeWidth={0.6} />
      <Path d={radialTicks(steps(0, 350, 10), 124, 134)} stroke={colours.secondary} strokeWidth={1.1} />
      <Path d={radialTicks(steps(30, 330, 30), 120, 134)} stroke={colours.ink} strokeWidth={2} />
      <Path d="M0 -135L7 -120H-7Z" fill={colours.accent} />
      {steps(0, 330, 30).map((angle) => (
        <Numeral key={angle} {...onDial(angle, 108)} turn={angle} size={13} weight={500}>
          {angle}
        </Numeral>
      ))}
      {steps(0, 270, 90).map((angle) => (
        <Numeral
          key={angle}
          {...onDial(angle, 80)}
          turn={angle}
          size={22}
          weight={700}
          tone={angle ? 'ink' : 'accent'}
        >
          {cardinalOf(angle)}
        </Numeral>
      ))}
      {steps(45, 315, 90).map((angle) => (
        <Numeral key={angle} {...onDial(angle, 78)} turn={angle} size={13} tone="quiet">
          {cardinalOf(angle)}
        </Numeral>
      ))}
      {locked === null ? (
        points.map(({ angles, length, fill }) => (
          <G key={angles[0]} fill={fill}>
            <Path d={facets(angles, length, 1)} />
            <Path d={facets(angles, length, -1)} fillOpacity={0.55} />
          </G>
        ))
      ) : (
        <G transform={`rotate(${locked})`} fill={colours.good}>
          <Path d="M0 0L-14.5 -138.2A139 139 0 0 1 14.5 -138.2Z" fillOpacity={0.16} />
          <Circle cy={-131} r={8} stroke={colours.card} strokeWidth={2} />
        </G>
      )}
      <Circle r={5} fill={colours.card} stroke={colours.secondary} strokeWidth={1.5} />
    </Svg>
  );
}
