import { clamp } from '@/lib/clamp';
import { LEVEL_WITHIN_DEG, strayFromLevel, worstOf, type Tilt } from '@/lib/level/tilt';
import { roundTo } from '@/lib/rounding';

import { missTowards, steeperAxis } from './advice';

const SHARE_OF_TARGET = 0.2;
/** Half of the last digit that is shown. */
const FINEST_DEG = 0.05;

/** Degrees either side of a target that count as on it. Half a degree would pass 1:260 for a 1:80 drain. */
export const toleranceFor = (targetDeg: number): number =>
  targetDeg > 0
    ? clamp(roundTo(targetDeg * SHARE_OF_TARGET, 2), FINEST_DEG, LEVEL_WITHIN_DEG)
    : LEVEL_WITHIN_DEG;

/** The miss as a multiple of its tolerance. Across the slope, the phone need only be level. */
export function strayFrom(tilt: Tilt, targetDeg: number): number {
  const miss = missTowards(tilt, targetDeg);
  const tolerance = toleranceFor(targetDeg);
  const alongSlope = tolerance < LEVEL_WITHIN_DEG ? Math.abs(miss[steeperAxis(tilt)]) / tolerance : 0;
  return Math.max(alongSlope, strayFromLevel(worstOf(miss)));
}
