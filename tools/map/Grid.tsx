import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import type { Size } from '@/lib/drawing';

import { meridiansOf, parallelsOf } from './graticule';
import type { MapView } from './view';

/** A label nearer an edge than this would be cut off, or run into another. */
const CORNER = 40;

export function Grid({ view, frame }: { view: MapView; frame: Size }): ReactNode {
  const { colours } = useLook();
  const { mark } = useNumbers();
  const meridians = meridiansOf(view, frame, mark);
  const parallels = parallelsOf(view, frame, mark);
  const lines = [
    ...meridians.map(({ at }) => `M${at.toFixed(1)} 26V${frame.height}`),
    ...parallels.map(({ at }) => (at > 26 ? `M0 ${at.toFixed(1)}H${frame.width}` : '')),
  ];
  return (
    <>
      <Path d={lines.join('')} stroke={colours.accent} strokeOpacity={0.28} />
      {meridians
        .filter(({ at }) => at > CORNER && at < frame.width - CORNER)
        .map(({ at, label }, index) => (
          <Numeral key={index} x={at} y={14} tone="quiet">
            {label}
          </Numeral>
        ))}
      {parallels
        .filter(({ at }) => at > CORNER && at < frame.height - CORNER)
        .map(({ at, label }, index) => (
          <Numeral key={index} x={8} y={at - 9} anchor="start" tone="quiet">
            {label}
          </Numeral>
        ))}
    </>
  );
}
