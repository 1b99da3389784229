export type Vector = { x: number; y: number; z: number };

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };

export const add = (a: Vector, b: Vector): Vector => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z });

export const subtract = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });

export const scale = (a: Vector, by: number): Vector => ({ x: a.x * by, y: a.y * by, z: a.z * by });

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const magnitude = (a: Vector): number => Math.sqrt(dot(a, a));

export const mean = (vectors: readonly Vector[]): Vector =>
  scale(vectors.reduce(add, ZERO_VECTOR), 1 / vectors.length);

/** In radians. Unlike acos, this stays exact for nearly parallel vectors. */
export const angleBetween = (a: Vector, b: Vector): number => Math.atan2(magnitude(cross(a, b)), dot(a, b));

/** A share of the way from one vector to another. */
export const towards = (from: Vector, to: Vector, share: number): Vector => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
  z: from.z + share * (to.z - from.z),
});

export const distance = (a: Vector, b: Vector): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
