import type { Exposure } from '@/lib/device/camera';
import type { DecimalMark } from '@/lib/device/system';
import type { Display } from '@/lib/meter/display';
import type { Bands } from '@/lib/meter/scale';
import { formatNumber } from '@/lib/numbers/format';
import type { CalibrationOutcome } from '@/lib/records/calibration';
import { convert } from '@/lib/units/convert';

export const LIGHT_UNITS = ['lx', 'fc'] as const;
export type LightUnit = (typeof LIGHT_UNITS)[number];

/** ISO 2720's constant for a flat incident-light meter. A camera agrees with one when it looks at mid-grey. */
const INCIDENT_CONSTANT = 250;
const LARGEST_CORRECTION = 20;

const MARKS: Record<LightUnit, number[]> = {
  lx: [0, 1, 10, 100, 1000, 10_000, 100_000],
  fc: [0, 0.1, 1, 10, 100, 1000, 10_000],
};

/** In lux. The indoor steps follow the levels that EN 12464-1 sets for workplaces. */
export const VERDICTS: Bands = [
  [0, 'Too dark to see well'],
  [10, 'Enough to find your way'],
  [100, 'Enough for a hall or lounge'],
  [300, 'Enough to read by'],
  [500, 'Enough for desk or bench work'],
  [1000, 'Enough for fine, detailed work'],
  [10_000, 'As bright as full daylight'],
  [32_000, 'As bright as direct sun'],
];

export const luxFrom = ({ fNumber, seconds, iso }: Exposure): number =>
  (INCIDENT_CONSTANT * fNumber ** 2) / (seconds * iso);

export const lightDisplay = (unit: LightUnit, correction: number): Display => ({
  unit,
  scale: { marks: MARKS[unit], isLogarithmic: true },
  convert: (lux) => convert(lux * correction, 'lx', unit),
  decimalsAt: (value) => (value < 100 ? 1 : 0),
});

export function calibrateLight(measured: number, known: number, mark: DecimalMark): CalibrationOutcome {
  const scale = known / measured;
  if (Math.max(scale, 1 / scale) > LARGEST_CORRECTION)
    return {
      kind: 'refused',
      message: 'That is too far from what the phone saw. Check the level, and that nothing shades the phone.',
    };
  return {
    kind: 'found',
    message: `Raw readings will be multiplied by ${formatNumber(scale, mark, 3)}.`,
    corrections: { scale },
  };
}
