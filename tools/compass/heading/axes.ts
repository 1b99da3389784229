import { toDegrees, wrap360 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';
import { add, cross, dot, magnitude, scale, type Vector } from '@/lib/vector';

/** The top edge points until it is this steep, and the rear camera has taken over by the second figure. */
const HANDOVER_DEG = { from: 60, to: 70 };

/** The world's directions as unit vectors in the phone's frame. North is magnetic. */
export type Axes = { east: Vector; north: Vector; up: Vector };

/** Null in free fall, or if the field has no level part to point with. */
export function axesFrom(gravity: Vector, field: Vector): Axes | null {
  const across = cross(field, gravity);
  const size = magnitude(across);
  if (size < 1e-6) return null;
  const east = scale(across, 1 / size);
  const up = scale(gravity, 1 / magnitude(gravity));
  return { east, north: cross(up, east), up };
}

export const toWorld = ({ east, north, up }: Axes, inPhone: Vector): Vector => ({
  x: dot(east, inPhone),
  y: dot(north, inPhone),
  z: dot(up, inPhone),
});

export const toPhone = ({ east, north, up }: Axes, { x, y, z }: Vector): Vector =>
  add(add(scale(east, x), scale(north, y)), scale(up, z));

/** After the phone has turned about `turn`, by its length in radians (Rodrigues' formula). */
export function afterTurn(axes: Axes, turn: Vector): Axes {
  const angle = magnitude(turn);
  if (angle < 1e-9) return axes;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle) / angle;
  const leftBehind = ({ x, y, z }: Vector): Vector => {
    const along = ((x * turn.x + y * turn.y + z * turn.z) * (1 - cos)) / (angle * angle);
    return {
      x: x * cos + (y * turn.z - z * turn.y) * sin + turn.x * along,
      y: y * cos + (z * turn.x - x * turn.z) * sin + turn.y * along,
      z: z * cos + (x * turn.y - y * turn.x) * sin + turn.z * along,
    };
  };
  const north = leftBehind(axes.north);
  const up = leftBehind(axes.up);
  return { east: cross(north, up), north, up };
}

/** From 0, where the top edge points, to 1, where the rear camera does. */
function cameraShare({ up }: Axes): number {
  const elevation = toDegrees(Math.asin(Math.min(1, Math.abs(up.y))));
  const share = clamp((elevation - HANDOVER_DEG.from) / (HANDOVER_DEG.to - HANDOVER_DEG.from), 0, 1);
  return share * share * (3 - 2 * share);
}

/** A steep top edge has only a short level part, so the camera outweighs it well before half way. */
export const isCameraPointing = (axes: Axes): boolean => cameraShare(axes) > 0.3;

/** Degrees clockwise from magnetic north. */
export function headingOf(axes: Axes): number {
  const { east, north } = axes;
  const camera = cameraShare(axes);
  const top = 1 - camera;
  return wrap360(toDegrees(Math.atan2(top * east.y - camera * east.z, top * north.y - camera * north.z)));
}
