import { wrap180 } from '@/lib/angles';
import type { CalibrationOutcome } from '@/lib/records/calibration';

import type { MagneticReading } from '../heading/tracker';

/** The offset that makes a reading agree with a known magnetic heading. */
export function offsetFrom(reading: MagneticReading | null, known: number): CalibrationOutcome {
  if (!reading)
    return { kind: 'refused', message: 'There is no reading yet. Wait a moment, then measure again.' };
  if (reading.isDisturbed || reading.heading === null) {
    return {
      kind: 'refused',
      message: 'The field here is disturbed. Move away from metal, then measure again.',
    };
  }
  const headingOffsetDeg = wrap180(known - reading.heading);
  const degrees = Math.round(Math.abs(headingOffsetDeg));
  const verdict =
    degrees === 0 ? 'right to the degree' : `${degrees}° too ${headingOffsetDeg > 0 ? 'low' : 'high'}`;
  return { kind: 'found', message: `The sensor reads ${verdict}.`, corrections: { headingOffsetDeg } };
}
