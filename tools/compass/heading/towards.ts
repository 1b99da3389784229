import type { Vector } from '@/lib/vector';

/** A share of the way from one vector to another. */
export const towards = (from: Vector, to: Vector, share: number): Vector => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
  z: from.z + share * (to.z - from.z),
});

export const distance = (a: Vector, b: Vector): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
