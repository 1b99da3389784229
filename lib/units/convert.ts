import { cleanSum } from '@/lib/numbers/precision';

import type { Sign, UnitId } from './categories';
import { unitById } from './units';

type Conversion = { kind: 'value'; value: number } | { kind: 'problem'; message: string };

/** Between two units of one category. It checks no range: see `convertChecked`. */
export function convert(value: number, fromId: UnitId, toId: UnitId): number {
  if (fromId === toId) return value;
  const from = unitById(fromId);
  const to = unitById(toId);
  if (from.category !== to.category) throw new Error(`Cannot convert ${fromId} to ${toId}`);
  const base = from.reciprocal ? from.factor / value : (value + from.offset) * from.factor;
  return cleanSum(to.reciprocal ? to.factor / base : base / to.factor, -to.offset);
}

/** Why nothing can measure this much, or null if something can. */
export function whyImpossible(value: number, sign: Sign, unitId?: UnitId): string | null {
  if (sign === 'positive' ? value <= 0 : sign === 'zero-or-more' && value < 0)
    return 'Enter a positive number';
  if (!Number.isFinite(value)) return 'That number is too large';
  if (value >= 0 || !unitId) return null;
  const { category, offset } = unitById(unitId);
  return category.id === 'temperature' && value < -offset ? 'That is below absolute zero' : null;
}

/** Converts under the category's rules. */
export function convertChecked(value: number, fromId: UnitId, toId: UnitId): Conversion {
  const message = whyImpossible(value, unitById(fromId).category.sign, fromId);
  if (message) return { kind: 'problem', message };
  const result = convert(value, fromId, toId);
  return Number.isFinite(result)
    ? { kind: 'value', value: result }
    : { kind: 'problem', message: 'The result is too large to show' };
}
