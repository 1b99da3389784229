import { toRadians, wrap180 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';
import { add, cross, scale, type Vector } from '@/lib/vector';

import type { Pose } from '../phone/world';

/** The world's axes: x east, y to magnetic north, z up. */
export const UP: Vector = { x: 0, y: 0, z: 1 };
const AXES: Vector[] = [{ x: 1, y: 0, z: 0 }, { x: 0, y: 1, z: 0 }, UP];

const ANGLES: (keyof Pose)[] = ['heading', 'pitch', 'roll', 'stand', 'turn'];
const ARRIVED_DEGREES = 0.01;
const EASING = 0.2;
const MOST_DEGREES_A_STEP = 5;

/** Turns a vector in the plane of two axes, from the first towards the second. */
function rotate(vector: Vector, from: keyof Vector, to: keyof Vector, degrees: number): Vector {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  const turned = { x: vector.x, y: vector.y, z: vector.z };
  turned[from] = vector[from] * cos - vector[to] * sin;
  turned[to] = vector[from] * sin + vector[to] * cos;
  return turned;
}

/** A vector that is fixed in the world, as the phone's sensors see it. */
export function inPhoneFrame(vector: Vector, pose: Pose): Vector {
  const headed = rotate(vector, 'x', 'y', pose.heading);
  const tilted = rotate(rotate(headed, 'z', 'y', pose.pitch), 'z', 'x', pose.roll);
  return rotate(rotate(tilted, 'z', 'y', pose.stand), 'y', 'x', pose.turn);
}

/** What a gyroscope reads, in rad/s, during a small move. */
export function turnRate(from: Pose, to: Pose, seconds: number): Vector {
  const swept = AXES.map((axis) => cross(inPhoneFrame(axis, to), inPhoneFrame(axis, from)));
  return scale(swept.reduce(add), 1 / (2 * seconds));
}

/** One step of a hand's movement, or `target` itself on arrival. No gyroscope could report a jump. */
export function easeTowards(pose: Pose, target: Pose): Pose {
  const toGo = (angle: keyof Pose): number => wrap180(target[angle] - pose[angle]);
  if (ANGLES.every((angle) => Math.abs(toGo(angle)) < ARRIVED_DEGREES)) return target;
  const next = { ...pose };
  for (const angle of ANGLES) {
    next[angle] += clamp(toGo(angle) * EASING, -MOST_DEGREES_A_STEP, MOST_DEGREES_A_STEP);
  }
  return next;
}
