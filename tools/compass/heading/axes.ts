import { toDegrees, wrap360 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';
import { add, cross, dot, magnitude, scale, type Vector } from '@/lib/vector';

/** The top edge points until it is this steep, and the rear camera has taken over by the second figure. */
const HANDOVER_DEG = { from: 60, to: 70 };
/** Aimed upwards, the phone may lean this much further to one side, which is half way to landscape. */
const EXTRA_LEAN_DEG = 20;
/** A camera aimed higher than this has no bearing to give: the phone is lying on its screen. */
const HIGHEST_AIM_DEG = 85;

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

const elevationOf = (upwardPart: number): number => toDegrees(Math.asin(clamp(upwardPart, -1, 1)));

/** Tipped back past upright, the top edge points behind the user, so only a lean to one side makes it less steep. */
function steepnessOf(up: Vector): number {
  const aim = elevationOf(-up.z);
  const isTippedBack = up.y > 0 && aim > 0 && aim < HIGHEST_AIM_DEG;
  if (!isTippedBack) return Math.abs(elevationOf(up.y));
  return toDegrees(Math.atan2(up.y, Math.abs(up.x))) + Math.min(aim, EXTRA_LEAN_DEG);
}

/** From 0, where the top edge points, to 1, where the rear camera does. */
function cameraShare({ up }: Axes): number {
  const share = clamp((steepnessOf(up) - HANDOVER_DEG.from) / (HANDOVER_DEG.to - HANDOVER_DEG.from), 0, 1);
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
