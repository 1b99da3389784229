import type { DecimalMark } from '@/lib/device/system';
import { formatFeetAndInches, formatInches, formatNumber, withSymbol } from '@/lib/numbers/format';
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

/** Small values keep three significant digits, and a half that float error has left just short rounds up. */
function rounded(value: number, decimals: number): number {
  const nudged = value * (1 + 4 * Number.EPSILON);
  const leadingZeros = value === 0 ? 0 : -Math.ceil(Math.log10(Math.abs(value)));
  return Number(nudged.toPrecision(Math.min(14, Math.max(3, decimals - leadingZeros))));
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
    const inches = Math.round(fromBase(metres, 'in') * 16) / 16;
    if (system === 'metric' || inches === 0) return quantity(metres, unit, LENGTH_DECIMALS[unit]);
    return { text: onTape(inches, unit), value: roundTo(convert(inches, 'in', unit), 6), unit };
  };

  return {
    system,
    number,
    quantity,
    length,
    area: (value) => quantity(value, `${chosen}2`),
    volume: (value) => quantity(value, `${chosen}3`, chosen === 'm' ? 3 : 2),
  };
}
