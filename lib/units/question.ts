import type { DecimalMark } from '@/lib/device/system';
import { LONGEST_AMOUNT } from '@/lib/numbers/amount';
import { plainCharacters } from '@/lib/numbers/characters';
import { partsOf } from '@/lib/numbers/parts';
import { totalOf } from '@/lib/numbers/total';
import type { Problem } from '@/lib/numbers/unreadable';
import { orProblem } from '@/lib/numbers/unreadable';

import { convertChecked } from './convert';
import { unitsNamed } from './names';
import type { Phrasing } from './phrasing';
import { phrasingsOf } from './phrasing';
import { formatQuantity } from './print';
import type { Unit } from './units';
import { shareRegion } from './units';

/** `value` in `from` is `result` in `to`. */
export type Answer = {
  from: Unit;
  to: Unit;
  value: number;
  result: number;
  /** Fills the converter's field, where it reads as `value`. */
  text: string;
  /** The amount with its unit, as it is shown beside the result. */
  given: string;
};

/** There is an answer for each meaning of a word such as "cup", the likeliest first. Show them all. */
type Question = { kind: 'answers'; answers: Answer[] } | Problem;

type Pair = [from: Unit, to: Unit];

function narrowed(pairs: Pair[], fits: (from: Unit, to: Unit) => boolean): Pair[] {
  const fitting = pairs.filter(([from, to]) => fits(from, to));
  return fitting.length > 0 ? fitting : pairs;
}

/** Nobody asks for a unit in itself, and "cups to pints" stays within each system. */
function likelyPairs(sources: Unit[], targets: Unit[]): Pair[] {
  const pairs = sources.flatMap((from) => targets.map((to): Pair => [from, to]));
  return narrowed(
    narrowed(pairs, (from, to) => from !== to),
    shareRegion,
  );
}

/** Someone who types "500 mb to kb", with no capital at all, means bytes. */
function withCapitalBytes({ amount, target }: Phrasing): Phrasing {
  if (/[A-Z]/.test(amount + target)) return { amount, target };
  const capitalised = (text: string): string =>
    text.replace(/(^|[\d ])[kmgtp]?b\b/g, (symbol) => symbol.toUpperCase());
  return { amount: capitalised(amount), target: capitalised(target) };
}

/** The targets are all of one category. */
function answerIn(amount: string, targets: Unit[], mark: DecimalMark): Question | null {
  const { category } = targets[0];
  // Runners ask for "5k in miles".
  const parts = partsOf(
    category.id === 'length' ? amount.replace(/(\d)k$/i, '$1 km') : amount,
    category,
    mark,
  );
  const sources = parts.find((part) => part.label)?.label?.units;
  if (!sources) return null;
  const text = parts.length === 1 ? parts[0].joint.trim() + parts[0].numeral.text : amount;
  const answers: Answer[] = [];
  let refusal: Problem | null = null;
  for (const [from, to] of likelyPairs(sources, targets)) {
    const value = totalOf(parts, from);
    const conversion = convertChecked(value, from.id, to.id);
    const given = parts.length === 1 ? formatQuantity(value, from.id, mark) : amount;
    if (conversion.kind === 'problem') refusal = conversion;
    else answers.push({ from, to, value, result: conversion.value, text, given });
  }
  return answers.length > 0 ? { kind: 'answers', answers } : refusal;
}

/** Reads search text such as "5 ft 3 in to cm". It gives null if the text asks for no conversion. */
export function readQuestion(text: string, mark: DecimalMark): Question | null {
  if (text.length > LONGEST_AMOUNT) return null;
  let firstProblem: Problem | null = null;
  for (const phrasing of phrasingsOf(plainCharacters(text, mark)).map(withCapitalBytes)) {
    const targets = unitsNamed(phrasing.target);
    if (targets.length === 0) continue;
    // "cm to in" asks about one of them.
    const amount = unitsNamed(phrasing.amount).length > 0 ? `1 ${phrasing.amount}` : phrasing.amount;
    if (!/^[+-]? ?[.,]?\d/.test(amount)) continue;
    for (const category of new Set(targets.map((unit) => unit.category))) {
      const inCategory = targets.filter((unit) => unit.category === category);
      const outcome = orProblem(() => answerIn(amount, inCategory, mark));
      // An amount that was read and refused gets no second try: -5 kg is not taken for a force.
      if (outcome?.kind === 'answers' || (outcome && !outcome.mayBeHalfTyped)) return outcome;
      firstProblem ??= outcome;
    }
  }
  // "5 ft 3 in t" is on its way to "to", and asks for no tonnes.
  return /\d ?in t$/i.test(text) ? null : firstProblem;
}
