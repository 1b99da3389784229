import { clamp } from '@/lib/clamp';
import type { DecimalMark } from '@/lib/device/system';
import {
  formatFeetAndInches,
  formatInches,
  formatNumber,
  toDigits,
  toSixteenth,
  withSymbol,
} from '@/lib/numbers/format';
import type { UnitSystem } from '@/lib/records/settings';
import { roundTo } from '@/lib/rounding';
import { convert, unitById, type UnitId } from '@/lib/units';

import { fromBase, inSystem, type LengthUnit, type PerSystem } from './systems';

/** A result in words, and as the number and unit symbol that the notebook keeps. */
export type Figure = { text: string; value: number | null; unit: string };

/** How the user writes measurements. */
export type Notation = { system: UnitSystem; unit: LengthUnit; mark: DecimalMark };

/** Prints values that are in base units. */
export type Printer = {
  system: UnitSystem;
  number: (value: number, decimals?: number, symbol?: string) => Figure;
  quantity: (value: number, unit: PerSystem<UnitId>, decimals?: number) => Figure;
  length: (metres: number, unit?: PerSystem<LengthUnit>) => Figure;
  area: (squareMetres: number) => Figure;
  volume: (cubicMetres: number) => Figure;
};

const LENGTH_DECIMALS = { mm: 1, cm: 2, m: 3, in: 3, ft: 3 };
const VOLUME_DECIMALS = { mm: 0, cm: 1, m: 3, in: 2, ft: 2 };

/** Small values keep three significant digits. */
function rounded(value: number, decimals: number): number {
  const leadingZeros = value === 0 ? 0 : -Math.ceil(Math.log10(Math.abs(value)));
  return toDigits(value, clamp(decimals - leadingZeros, 3, 14));
}

/** As a tape measure reads: "25 7/8 in", "2 ft 1 7/8 in" or "2 ft". */
export const onTape = (inches: number, unit: UnitId): string =>
  unit === 'ft' ? formatFeetAndInches(inches).replace(' 0 in', '') : formatInches(inches);

export function printerFor({ system, unit: chosen, mark }: Notation): Printer {
  const number: Printer['number'] = (exact, decimals = 2, unit = '') => {
    const value = rounded(exact, decimals);
    return { text: withSymbol(formatNumber(value, mark, 14), unit), value, unit };
  };

  const quantity: Printer['quantity'] = (value, units, decimals) => {
    const unit = inSystem(units, system);
    return number(fromBase(value, unit), decimals, unitById(unit).symbol);
  };

  const length: Printer['length'] = (metres, units = chosen) => {
    const unit = inSystem(units, system);
    const inches = toSixteenth(fromBase(metres, 'in'));
    if (system === 'metric' || inches === 0) return quantity(metres, unit, LENGTH_DECIMALS[unit]);
    return { text: onTape(inches, unit), value: roundTo(convert(inches, 'in', unit), 6), unit };
  };

  return {
    system,
    number,
    quantity,
    length,
    area: (value) => quantity(value, `${chosen}2`, chosen === 'mm' ? 0 : 2),
    volume: (value) => quantity(value, `${chosen}3`, VOLUME_DECIMALS[chosen]),
  };
}
