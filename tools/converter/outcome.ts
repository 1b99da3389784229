import type { DecimalMark } from '@/lib/device/system';
import { readAmount, type Amount } from '@/lib/numbers/amount';
import { formatNumber } from '@/lib/numbers/format';
import { detailsFrom, type Reading } from '@/lib/records/entry';
import { convertChecked, formatQuantity, unitById } from '@/lib/units';
import { restate } from '@/lib/units/restate';

import type { Request } from './memory';

export type Outcome = { amount: Amount; result: number | null; inParts: string | null };

export function outcomeOf({ text, from, to }: Request, mark: DecimalMark): Outcome {
  const amount = readAmount(text, { unit: from, sign: unitById(from).category.sign }, mark);
  if (amount.kind !== 'value') return { amount, result: null, inParts: null };
  const conversion = convertChecked(amount.value, from, to);
  if (conversion.kind === 'problem') return { amount: conversion, result: null, inParts: null };
  return { amount, result: conversion.value, inParts: restate(amount.value, from, to, mark) };
}

/** What Save keeps, or why there is nothing to keep. */
export function readingOf(request: Request, mark: DecimalMark): Reading | string {
  const { text, from, to } = request;
  const { amount, result, inParts } = outcomeOf(request, mark);
  if (amount.kind === 'problem') return amount.message;
  if (amount.kind === 'empty' || result === null) return 'Enter an amount first';
  return {
    headline: `${formatQuantity(amount.value, from, mark)} = ${formatQuantity(result, to, mark)}`,
    value: Number(formatNumber(result, '.')),
    unit: unitById(to).symbol,
    details: detailsFrom({
      'Typed as': amount.understood && text.trim(),
      From: unitById(from).name,
      To: unitById(to).name,
      Also: inParts,
    }),
  };
}
