import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { paletteFor } from '@/constants/colours/palette';
import { useLook } from '@/context/look';
import type { Fix } from '@/lib/device/location';
import type { Size } from '@/lib/drawing';
import { STILL_MPS } from '@/lib/geo/signal';

import { metresPerDegree, onScreen, project, type MapView } from './view';

type Props = { fix: Fix; isStale: boolean; view: MapView; frame: Size };

/** The blue dot, with its accuracy circle and an arrow for the way it is moving. */
export function HereMark({ fix, isStale, view, frame }: Props): ReactNode {
  const { colours, scheme } = useLook();
  const colour = isStale ? colours.quiet : paletteFor(scheme, 'blue').accent;
  const spot = project(fix);
  const { x, y } = onScreen(spot, view, frame);
  const radius = ((fix.accuracyM ?? 0) * view.scale) / metresPerDegree(spot.y);
  const isMoving = !isStale && fix.courseDeg !== null && (fix.speedMps ?? 0) >= STILL_MPS;
  return (
    <>
      <Circle
        testID="accuracy"
        cx={x}
        cy={y}
        r={radius}
        fill={colour}
        fillOpacity={0.14}
        stroke={colour}
        strokeOpacity={0.5}
      />
      {isMoving && (
        <Path d="M0-21l7 10h-14z" transform={`translate(${x} ${y}) rotate(${fix.courseDeg})`} fill={colour} />
      )}
      <Circle cx={x} cy={y} r={8} fill={colour} stroke={colours.white} strokeWidth={2.5} />
    </>
  );
}
