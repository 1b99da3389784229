import type { Point } from './drawing';

export const DOUBLE_TAP_MS = 500;
/** In points. Less than the distance between two neighbouring buttons' middles. */
const SAME_SPOT = 32;

export type Tap = Point & { at: number };

export const isDoubleTap = (first: Tap, second: Tap): boolean =>
  second.at - first.at < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT;
