import { toDegrees, wrap180, wrap360 } from '@/lib/angles';
import type { Corrections } from '@/lib/records/calibration';
import { roundTo } from '@/lib/rounding';
import type { Vector } from '@/lib/vector';

/** Both levels read the same sensor, so they share the calibration stored under this tool. */
export const LEVEL_CALIBRATION = 'surface-level';

export const LEVEL_WITHIN_DEG = 0.5;

const EDGES = ['bottom', 'left', 'top', 'right'] as const;

type Edge = (typeof EDGES)[number];

/** The side of the phone that is lowest. */
export type Face = Edge | 'back' | 'screen';

/** In degrees. `x` is positive when the viewer's right is high, and `y`, lying flat, when the top is. */
export type Tilt = { face: Face; x: number; y: number };

/** A face is kept this far past halfway, so that the display does not flip to and fro at 45°. */
const STICKY_DEG = 5;

export const isEdge = (face: Face): face is Edge => face !== 'back' && face !== 'screen';

/** How far the phone is turned anticlockwise from upright, and so how far to turn its display back. */
export const turnOf = (face: Face): number => (isEdge(face) ? EDGES.indexOf(face) * 90 : 0);

export const placeOf = (face: Face): string => (isEdge(face) ? `on its ${face} edge` : `on its ${face}`);

export const flatFaceOf = (up: Vector): Face => (up.z < 0 ? 'screen' : 'back');

const rollOf = (up: Vector): number => toDegrees(Math.atan2(up.x, up.y));

const elevation = (along: number, a: number, b: number): number =>
  toDegrees(Math.atan2(along, Math.hypot(a, b)));

/** 0° with the screen vertical, 90° lying flat. */
export const leanOf = (up: Vector): number => Math.abs(elevation(up.z, up.x, up.y));

export function faceOf(up: Vector, previous?: Face): Face {
  const stickiness = previous ? (isEdge(previous) ? STICKY_DEG : -STICKY_DEG) : 0;
  if (leanOf(up) > 45 + stickiness) return flatFaceOf(up);
  const roll = rollOf(up);
  if (previous && isEdge(previous) && Math.abs(wrap180(roll - turnOf(previous))) < 45 + STICKY_DEG)
    return previous;
  return EDGES[Math.round(wrap360(roll) / 90) % 4];
}

export function rawTilt(up: Vector, face: Face): Tilt {
  if (isEdge(face)) return { face, x: wrap180(rollOf(up) - turnOf(face)), y: 0 };
  return { face, x: elevation(up.x, up.y, up.z), y: elevation(up.y, up.x, up.z) };
}

/** What this face reads on a level surface, or null if it has not been calibrated. */
export function offsetOf(face: Face, { offsetX, offsetY, edgeOffsets }: Corrections): Tilt | null {
  if (face === 'back' && (offsetX !== 0 || offsetY !== 0)) return { face, x: offsetX, y: offsetY };
  const x = isEdge(face) ? edgeOffsets[face] : undefined;
  return x === undefined ? null : { face, x, y: 0 };
}

/** `isRelative` means measured from the user's own zero instead of from level. */
export type LevelReading = Tilt & { isRelative: boolean };

/** `zero` is a raw tilt. One taken on an edge holds all the way round, so it can measure any turn. */
export function readTilt(up: Vector, face: Face, corrections: Corrections, zero: Tilt | null): LevelReading {
  const isRelative = zero !== null && (zero.face === face || (isEdge(zero.face) && isEdge(face)));
  const from = (isRelative ? zero : offsetOf(face, corrections)) ?? { face, x: 0, y: 0 };
  const raw = rawTilt(up, from.face);
  return { face, x: wrap180(raw.x - from.x), y: raw.y - from.y, isRelative };
}

export const worstOf = ({ x, y }: Omit<Tilt, 'face'>): number => Math.max(Math.abs(x), Math.abs(y));

/** 1 at the edge of green. Judged on the tenths that are shown, so that the colour never disagrees with the number. */
export const strayFromLevel = (degrees: number): number => roundTo(Math.abs(degrees), 1) / LEVEL_WITHIN_DEG;

export const isLevel = (degrees: number): boolean => strayFromLevel(degrees) <= 1;

/** How far a bubble sits from the middle, from −1 to 1. Fine near level, it still moves at 45°. */
export function bubbleTravel(degrees: number): number {
  'worklet';
  return degrees / (Math.abs(degrees) + 4);
}
