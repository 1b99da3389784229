import { add, cross, distance, dot, mean, scale, subtract, type Vector } from '@/lib/vector';

/** `scatter` is the RMS distance of the points from its surface. */
export type Sphere = { centre: Vector; radius: number; scatter: number };

const average = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The least-squares sphere. Null if the points lie in one plane, which many spheres pass through. */
export function fitSphere(points: readonly Vector[]): Sphere | null {
  const middle = mean(points);
  const offsets = points.map((point) => subtract(point, middle));
  const moment = (weight: (offset: Vector) => number): Vector =>
    mean(offsets.map((offset) => scale(offset, weight(offset))));
  const [a, b, c] = [moment(({ x }) => x), moment(({ y }) => y), moment(({ z }) => z)];
  const skew = moment((offset) => dot(offset, offset) / 2);
  const determinant = dot(a, cross(b, c));
  if (!(determinant > 1e-3)) return null;

  // Cramer's rule, for covariance × centre = skew.
  const solved = { x: dot(skew, cross(b, c)), y: dot(skew, cross(c, a)), z: dot(skew, cross(a, b)) };
  const centre = add(middle, scale(solved, 1 / determinant));
  const distances = points.map((point) => distance(point, centre));
  const radius = average(distances);
  return {
    centre,
    radius,
    scatter: Math.sqrt(average(distances.map((each) => (each - radius) ** 2))),
  };
}
