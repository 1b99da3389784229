import { formatBearing } from '@/lib/bearing';
import type { Fix } from '@/lib/device/location';
import type { DecimalMark } from '@/lib/device/system';
import { gridReferencesOf } from '@/lib/geo/grid';
import { formatAccuracy, formatLength, UNKNOWN } from '@/lib/geo/lengths';
import { formatDms, readingAt } from '@/lib/geo/place';
import { formatAge, STILL_MPS, type Signal } from '@/lib/geo/signal';
import { formatFixed } from '@/lib/numbers/format';
import { detailsFrom, type Reading } from '@/lib/records/entry';
import type { UnitSystem } from '@/lib/records/settings';
import { convert } from '@/lib/units/convert';

export const SPEED_UNITS = ['km/h', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** Null when unknown. An old fix says nothing of the speed now. */
export function speedOf({ fix, staleMs }: Signal, unit: SpeedUnit): number | null {
  if (!fix || fix.speedMps === null || staleMs !== null) return null;
  return fix.speedMps < STILL_MPS ? 0 : convert(fix.speedMps, 'm/s', unit);
}

export const formatSpeed = (speed: number, mark: DecimalMark): string =>
  formatFixed(speed, speed === 0 ? 0 : 1, mark);

export function formatCourse({ speedMps, courseDeg }: Fix): string {
  if (speedMps !== null && speedMps < STILL_MPS) return 'Still';
  return courseDeg === null ? UNKNOWN : formatBearing(courseDeg);
}

export function readingOf(
  signal: Signal,
  unit: SpeedUnit,
  system: UnitSystem,
  mark: DecimalMark,
): Reading | string {
  const { fix, status, staleMs } = signal;
  if (!fix) return 'No position to save yet';
  const grid = gridReferencesOf(fix);
  const speed = speedOf(signal, unit);
  const details = detailsFrom({
    DMS: formatDms(fix),
    UTM: grid?.utm,
    MGRS: grid?.mgrs,
    Accuracy: formatAccuracy(fix.accuracyM, system),
    Altitude: formatLength(fix.altitudeM, system),
    Speed: speed === null ? UNKNOWN : `${formatSpeed(speed, mark)} ${unit}`,
    Precision: status === 'approximate' && 'Approximate position only',
    'Age of fix': staleMs !== null && formatAge(staleMs),
  });
  return { ...readingAt(fix), details };
}
