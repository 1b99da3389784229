import type { DecimalMark } from '@/lib/device/system';

import type { UnitId } from './categories';
import { convert } from './convert';
import { formatInParts, formatQuantity, isInStones } from './print';
import { unitById } from './units';

/** How many of the smallest steps that are printed make up the amount: sixteenths of an inch, or tenths. */
function stepsIn(value: number, unit: UnitId): number {
  if (unitById(unit).category.id === 'length') return convert(value, unit, 'in') * 16;
  return convert(value, unit, isInStones(value, unit) ? 'lb' : 'oz') * 10;
}

/** A conversion's result in two parts, marked ≈ if that rounds it. Null if it would say nothing new. */
export function restate(value: number, from: UnitId, to: UnitId, mark: DecimalMark): string | null {
  const result = convert(value, from, to);
  const parts = formatInParts(result, to, mark);
  if (!parts || [formatQuantity(value, from, mark), formatQuantity(result, to, mark)].includes(parts))
    return null;
  const steps = stepsIn(result, to);
  return Math.abs(steps - Math.round(steps)) < 1e-6 ? parts : `≈ ${parts}`;
}
