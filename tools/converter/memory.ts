import * as v from 'valibot';

import { storable } from '@/lib/numbers/amount';
import { defineChoicesPerSystem } from '@/lib/records/choices';
import type { UnitSystem } from '@/lib/records/settings';
import { categoryById, isUnitId, unitById, type CategoryId, type UnitId } from '@/lib/units';

/** What the converter is asked: an amount as it was typed, and two units of one category. */
export type Request = { text: string; from: UnitId; to: UnitId };
export type Side = 'from' | 'to';

export const categoryOf = (unit: UnitId): CategoryId => unitById(unit).category.id;

const unitId = v.custom<UnitId>(isUnitId);
const RequestSchema = v.pipe(
  v.object({ text: v.string(), from: unitId, to: unitId }),
  v.check(({ from, to }) => categoryOf(from) === categoryOf(to)),
);

/** The last request in each category, newest first. */
export const CHOICES = defineChoicesPerSystem(
  'converter',
  v.object({ recent: v.array(RequestSchema) }),
  () => ({ recent: [] }),
);

export function withNewest(recent: Request[], request: Request): Request[] {
  const others = recent.filter(({ from }) => categoryOf(from) !== categoryOf(request.from));
  return [{ ...request, text: storable(request.text) }, ...others];
}

export function lastIn(category: CategoryId, recent: Request[], system: UnitSystem): Request {
  const [from, to] = categoryById(category).defaults[system];
  return recent.find((request) => categoryOf(request.from) === category) ?? { text: '1', from, to };
}

export const swapped = ({ text, from, to }: Request): Request => ({ text, from: to, to: from });

/** Choosing the other side's unit swaps them, as nobody wants a unit in itself. */
export function withUnit(request: Request, side: Side, unit: UnitId): Request {
  return swapped(request)[side] === unit ? swapped(request) : { ...request, [side]: unit };
}

export type Link = { value?: unknown; from?: unknown; to?: unknown };

/** Without a known unit the value means nothing, so the whole link is ignored. */
export function readLink({ value, from, to }: Link, recent: Request[], system: UnitSystem): Request | null {
  if (!isUnitId(from)) return null;
  const usual = withUnit(lastIn(categoryOf(from), recent, system), 'from', from);
  return {
    text: typeof value === 'string' ? value : '1',
    from,
    to: isUnitId(to) && categoryOf(to) === categoryOf(from) ? to : usual.to,
  };
}
