import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { pathPoint, type Size } from '@/lib/drawing';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import { isNear, viewOf, type Camera } from './camera';
import { Grid } from './Grid';
import { HereMark } from './HereMark';
import { dotsOf, namedAmong, shortName, type SavedPoint } from './points';
import { ScaleBar } from './ScaleBar';
import { onScreen, project } from './view';

export type DrawingProps = {
  frame: Size;
  camera: StoreApi<Camera>;
  signal: Watchable<Signal>;
  points: readonly SavedPoint[];
  chosen: SavedPoint | null;
};

const DIAMOND = 'm0-7l7 7-7 7-7-7z';
const PIN = 'c-3-7-11-12-11-21a11 11 0 0 1 22 0c0 9-8 14-11 21z';

export function Drawing({ frame, camera, signal, points, chosen }: DrawingProps): ReactNode {
  const { colours } = useLook();
  const { fix, staleMs } = useStore(signal);
  const view = viewOf(useStore(camera), points, fix, frame);
  const dots = dotsOf(points, view, frame);
  const pin = chosen && onScreen(chosen, view, frame);
  const start = fix && chosen && isNear(fix, chosen) && onScreen(project(fix), view, frame);
  return (
    <Svg aria-hidden {...frame}>
      <Grid view={view} frame={frame} />
      {/* From the far side of the world, two neighbours lie off opposite edges. */}
      {start && pin && Math.abs(pin.x - start.x) < 180 * view.scale && (
        <Path
          d={`M${pathPoint(start)}L${pathPoint(pin)}`}
          stroke={colours.accent}
          strokeOpacity={0.6}
          strokeWidth={3}
        />
      )}
      <Path
        testID="points"
        d={dots.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}${DIAMOND}`).join('')}
        fill={colours.accent}
        stroke={colours.card}
      />
      {namedAmong(dots.filter(({ point }) => point !== chosen)).map(({ x, y, point }) => (
        <Numeral key={point.id} x={x} y={y - 17} size={12} tone="ink">
          {shortName(point.note)}
        </Numeral>
      ))}
      {fix && <HereMark fix={fix} isStale={staleMs !== null} view={view} frame={frame} />}
      {pin && (
        <>
          <Path d={`M${pathPoint(pin)}${PIN}`} fill={colours.ink} stroke={colours.card} strokeWidth={1.5} />
          <Circle cx={pin.x} cy={pin.y - 21} r={4} fill={colours.card} />
        </>
      )}
      <ScaleBar view={view} frame={frame} />
    </Svg>
  );
}
