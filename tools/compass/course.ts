import { wrap180 } from '@/lib/angles';
import { wholeBearing } from '@/lib/bearing';

const ON_COURSE_DEG = 2;

export type Turn = { side: 'left' | 'right'; degrees: number };

/** The short way round, between the whole degrees that are on screen. Null when on course. */
export function turnTowards(bearing: number, heading: number): Turn | null {
  const turn = wrap180(wholeBearing(bearing) - wholeBearing(heading));
  const degrees = Math.abs(turn);
  return degrees <= ON_COURSE_DEG ? null : { side: turn < 0 ? 'left' : 'right', degrees };
}
