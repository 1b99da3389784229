import type { DecimalMark } from '@/lib/device/system';
import { formatFixed } from '@/lib/numbers/format';
import type { UnitSystem } from '@/lib/records/settings';
import { convert } from '@/lib/units/convert';

export const UNKNOWN = 'Unknown';

export const DISTANCE_UNITS = {
  metric: { short: 'm', long: 'km' },
  imperial: { short: 'ft', long: 'mi' },
} as const;

export const inShortUnit = (metres: number, system: UnitSystem): number =>
  convert(metres, 'm', DISTANCE_UNITS[system].short);

/** In whole metres or feet. */
export const formatLength = (metres: number | null, system: UnitSystem): string =>
  metres === null
    ? UNKNOWN
    : `${formatFixed(inShortUnit(metres, system), 0, '.')} ${DISTANCE_UNITS[system].short}`;

/** "85 m", "2.13 km", "48.2 km" or "344 km". */
export function formatDistance(metres: number, system: UnitSystem, mark: DecimalMark): string {
  if (Math.round(inShortUnit(metres, system)) < 1000) return formatLength(metres, system);
  const { long } = DISTANCE_UNITS[system];
  const value = convert(metres, 'm', long);
  return `${formatFixed(value, value < 10 ? 2 : value < 100 ? 1 : 0, mark)} ${long}`;
}

/** Always in metres, as receivers and the warning state it, with feet beside it for those who use them. */
export function formatAccuracy(metres: number | null, system: UnitSystem): string {
  if (metres === null) return UNKNOWN;
  const whole = Math.ceil(metres);
  const metric = `±${whole} m`;
  return system === 'metric' ? metric : `${metric} (${formatLength(whole, system).replace(' ', '\u00a0')})`;
}
