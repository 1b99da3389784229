import type { DecimalMark } from '@/lib/device/system';
import { formatFixed } from '@/lib/numbers/format';
import type { CalibrationOutcome, Corrections } from '@/lib/records/calibration';
import type { Vector } from '@/lib/vector';

import { faceOf, isEdge, leanOf, placeOf, rawTilt, type Tilt } from './tilt';

/** No sensor or camera bump is this far out, so more means that the phone is not resting on a face. */
const STEEPEST_DEG = 10;
const MOST_LEAN_DEG = 20;

/** Why the phone cannot be calibrated as it lies, or null if it can. `earlier` is the position before a turn. */
export function poseProblem(up: Vector, earlier?: Vector): string | null {
  const { face, x, y } = rawTilt(up, faceOf(up));
  const isResting = Math.hypot(x, y) <= STEEPEST_DEG && (!isEdge(face) || leanOf(up) <= MOST_LEAN_DEG);
  if (face === 'screen') return 'The phone is face down. Lay it on its back, or stand it on an edge.';
  if (!isResting) return 'The phone is tilted too far. Lay it on its back, or stand it on an edge.';
  if (earlier && faceOf(earlier) !== face)
    return `Keep the phone ${placeOf(faceOf(earlier))} for both readings.`;
  return null;
}

/**
 * From one position on a level surface, or two half a turn apart on any surface. The turn reverses the
 * surface's slope but not the phone's own error, so the mean is that error and the rest is the slope.
 */
export function separateBias(positions: readonly Vector[]): { bias: Tilt; slopeDeg: number } {
  const face = faceOf(positions[0]);
  const [first, second = first] = positions.map((up) => rawTilt(up, face));
  const bias = { face, x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { bias, slopeDeg: Math.hypot(first.x - bias.x, first.y - bias.y) };
}

/** The bias is raw and replaces that face's offset, so calibrating twice never compounds. */
export function calibrateLevel(
  positions: readonly Vector[],
  current: Corrections,
  mark: DecimalMark,
): CalibrationOutcome {
  const { bias, slopeDeg } = separateBias(positions);
  const error = `The phone reads ${formatFixed(Math.hypot(bias.x, bias.y), 1, mark)}° out ${placeOf(bias.face)}.`;
  const slope = positions.length > 1 ? ` The surface slopes ${formatFixed(slopeDeg, 1, mark)}°.` : '';
  return {
    kind: 'found',
    message: error + slope,
    corrections: isEdge(bias.face)
      ? { edgeOffsets: { ...current.edgeOffsets, [bias.face]: bias.x } }
      : { offsetX: bias.x, offsetY: bias.y },
  };
}
