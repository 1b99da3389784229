import { riseOver } from '@/lib/level/slope';
import type { Tilt } from '@/lib/level/tilt';

/** The axis that is further from level, which is the one that the level reads. */
export const steeperAxis = ({ x, y }: Tilt): 'x' | 'y' => (Math.abs(y) > Math.abs(x) ? 'y' : 'x');

/** A target slope counts in whichever direction the work already falls. */
const aimOf = (degrees: number, targetDeg: number): number => (degrees < 0 ? -targetDeg : targetDeg);

export function missTowards(tilt: Tilt, targetDeg: number): Tilt {
  const axis = steeperAxis(tilt);
  return { ...tilt, [axis]: tilt[axis] - aimOf(tilt[axis], targetDeg) };
}

/** Which end to lift, and by how much of `span` if that is known. */
export function liftFor(
  tilt: Tilt,
  targetDeg: number,
  span: number | null,
): { end: string; rise: number | null } {
  const axis = steeperAxis(tilt);
  const aim = aimOf(tilt[axis], targetDeg);
  const [low, high] = axis === 'x' ? ['left', 'right'] : ['bottom', 'top'];
  const end = tilt[axis] > aim ? low : high;
  return { end, rise: span === null ? null : riseOver(span, tilt[axis], aim) };
}
