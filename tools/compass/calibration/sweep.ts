import type { CalibrationOutcome } from '@/lib/records/calibration';
import { distance, magnitude, subtract, type Vector } from '@/lib/vector';

import { fitSphere, type Sphere } from './sphere';

/** Of 24. Spinning the phone about one axis reaches 16 at most, and leaves the fit loose along that axis. */
export const PATCHES_NEEDED = 20;
/** In µT. Resting in one pose must not outweigh the others. */
const LEAST_STEP = 4;
const MOST_POINTS = 500;
const POINTS_PER_FIT = 8;
/** The Earth's field runs from 22 µT in South America to 67 µT south of Australia. */
const RADIUS = { min: 20, max: 70 };
const MOST_SCATTER = 0.1;

/** The outcome is null until enough patches of the sphere have been seen. */
export type Sweep = { patches: number; outcome: CalibrationOutcome | null };

/** Each octant is split in three by its nearest axis. */
function patchOf({ x, y, z }: Vector): number {
  const sizes = [x, y, z].map(Math.abs);
  return 3 * ((x < 0 ? 4 : 0) + (y < 0 ? 2 : 0) + (z < 0 ? 1 : 0)) + sizes.indexOf(Math.max(...sizes));
}

function judge({ centre, radius, scatter }: Sphere): CalibrationOutcome {
  if (radius < RADIUS.min || radius > RADIUS.max || scatter > radius * MOST_SCATTER) {
    return {
      kind: 'refused',
      message: 'The field here is disturbed. Move away from metal, then start again.',
    };
  }
  return {
    kind: 'found',
    message: `The phone’s own field is ${Math.round(magnitude(centre))} µT. Saving takes it out, and replaces any earlier calibration.`,
    // An offset measured with the old bias would now be an error.
    corrections: { magneticBias: centre, headingOffsetDeg: 0 },
  };
}

/** As a phone turns, its readings trace a sphere centred on its own field. Gives null between fits. */
export function watchSweep(): (field: Vector) => Sweep | null {
  const points: Vector[] = [];
  let taken = 0;
  return (field) => {
    const last = points.at(-1);
    if (!(magnitude(field) > 0) || (last && distance(field, last) < LEAST_STEP)) return null;
    if (points.push(field) > MOST_POINTS) points.shift();
    const sphere = ++taken % POINTS_PER_FIT === 0 && fitSphere(points);
    if (!sphere) return null;
    const patches = new Set(points.map((point) => patchOf(subtract(point, sphere.centre)))).size;
    return { patches, outcome: patches >= PATCHES_NEEDED ? judge(sphere) : null };
  };
}
