import type { DecimalMark } from '@/lib/device/system';
import { DISTANCE_UNITS, formatLength, inShortUnit } from '@/lib/geo/lengths';
import { formatFixed } from '@/lib/numbers/format';
import { detailsFrom, type Detail, type Reading } from '@/lib/records/entry';
import type { UnitSystem } from '@/lib/records/settings';
import { roundTo } from '@/lib/rounding';
import { convert } from '@/lib/units/convert';

import { freshGpsM, mainHeight, pressureHeight, type Sensed } from './height';

export type Display = {
  title: string;
  basis: string;
  unit: string;
  /** Null while there is no height. */
  figure: { value: number; text: string } | null;
  /** Each sensor's own reading. */
  stats: Detail[];
};

export const formatPressure = (hPa: number, mark: DecimalMark): string => `${formatFixed(hPa, 1, mark)} hPa`;

export function displayOf(sensed: Sensed, system: UnitSystem, mark: DecimalMark): Display {
  const { air, signal, seaLevel, zero } = sensed;
  const { title, basis, metres } = mainHeight(sensed, system);
  const decimals = zero?.source === 'pressure' && system === 'metric' ? 1 : 0;
  const value = metres === null ? null : roundTo(inShortUnit(metres, system), decimals);
  const inches =
    air && system === 'imperial' ? `\n${formatFixed(convert(air.hPa, 'hPa', 'inHg'), 2, mark)} inHg` : '';
  return {
    title,
    basis,
    unit: DISTANCE_UNITS[system].short,
    figure:
      value === null
        ? null
        : { value, text: (zero && value > 0 ? '+' : '') + formatFixed(value, decimals, mark) },
    stats: air
      ? [
          { label: 'By GPS', value: formatLength(freshGpsM(signal), system) },
          { label: 'By pressure', value: formatLength(pressureHeight(air, seaLevel).metres, system) },
          { label: 'Pressure', value: formatPressure(air.hPa, mark) + inches },
        ]
      : [],
  };
}

export function readingOf(sensed: Sensed, system: UnitSystem, mark: DecimalMark): Reading | string {
  const { title, basis, unit, figure, stats } = displayOf(sensed, system, mark);
  if (!figure) return 'No height to save yet';
  const setting = detailsFrom({
    'Sea-level pressure': sensed.seaLevel && formatPressure(sensed.seaLevel.hPa, mark),
  });
  const details = [{ label: title, value: basis }, ...stats, ...setting];
  return { headline: `${figure.text} ${unit}`, value: figure.value, unit, details };
}
