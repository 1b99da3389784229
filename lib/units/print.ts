import type { DecimalMark } from '@/lib/device/system';
import {
  formatFeetAndInches,
  formatNumber,
  formatPoundsAndOunces,
  formatStonesAndPounds,
  withSymbol,
} from '@/lib/numbers/format';

import type { UnitId } from './categories';
import { convert } from './convert';
import { unitById } from './units';

/** "0.3 m", or "12.5°". */
export function formatQuantity(value: number, unit: UnitId, mark: DecimalMark): string {
  return withSymbol(formatNumber(value, mark), unitById(unit).symbol);
}

/** Stones and pounds are for a person's weight. */
export const isInStones = (value: number, unit: UnitId): boolean =>
  unit === 'st' && value >= 1 && value <= 100;

/** In feet and inches, stones and pounds, or pounds and ounces; null at sizes where nobody uses them. */
export function formatInParts(value: number, unit: UnitId, mark: DecimalMark): string | null {
  const category = unitById(unit).category.id;
  if (category === 'length') {
    const inches = convert(value, unit, 'in');
    return inches >= 1 / 32 && inches <= convert(1, 'mi', 'in') ? formatFeetAndInches(inches) : null;
  }
  if (isInStones(value, unit)) return formatStonesAndPounds(convert(value, unit, 'lb'), mark);
  if (category === 'mass') {
    const ounces = convert(value, unit, 'oz');
    return ounces >= 1 && ounces <= convert(1, 'ton-uk', 'oz') ? formatPoundsAndOunces(ounces, mark) : null;
  }
  return null;
}
