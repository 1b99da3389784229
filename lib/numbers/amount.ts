import type { DecimalMark } from '@/lib/device/system';
import type { Sign, UnitId } from '@/lib/units/categories';
import { whyImpossible } from '@/lib/units/convert';
import { unitById } from '@/lib/units/units';

import { plainCharacters } from './characters';
import { formatNumber, withSymbol } from './format';
import { partsOf } from './parts';
import { totalOf } from './total';
import type { Problem } from './unreadable';
import { halfTyped, orProblem, problem } from './unreadable';

export type AmountRules = {
  /** The field's unit. Any other unit of its category is converted to it. */
  unit?: UnitId;
  sign?: Sign;
  whole?: boolean;
  min?: number;
  max?: number;
  /** Allows a trailing %. The value stays in per cent. */
  percent?: boolean;
};

/** `understood` is the value in words for the user, unless the text was a plain number. */
export type Amount =
  { kind: 'empty' } | Problem | { kind: 'value'; value: number; understood: string | null };

export const LONGEST_AMOUNT = 200;

/** A huge paste is stored only as far as it takes to be refused again. */
export const storable = (text: string): string => text.slice(0, LONGEST_AMOUNT + 1);

const PLAIN_NUMBER: Record<DecimalMark, RegExp> = {
  '.': /^-?(\d+(\.\d*)?|\.\d+)$/,
  ',': /^-?(\d+(,\d*)?|,\d+)$/,
};

function describe(value: number, { unit, percent }: AmountRules, mark: DecimalMark): string {
  return withSymbol(formatNumber(value, mark), unit ? unitById(unit).symbol : percent ? '%' : '');
}

function underRules(value: number, isPlain: boolean, rules: AmountRules, mark: DecimalMark): Amount {
  const { sign = 'any', min = -Infinity, max = Infinity } = rules;
  // 0 comes before 0.5, and 1 before 120.
  const tooSmall = value >= 0 && value < Infinity ? halfTyped : problem;
  const impossible = whyImpossible(value, sign, rules.unit);
  if (impossible) return tooSmall(impossible);
  if (rules.whole && !Number.isInteger(value)) return problem('Enter a whole number');
  if (value < min) return tooSmall(`Enter ${describe(min, rules, mark)} or more`);
  if (value > max) return problem(`Enter ${describe(max, rules, mark)} or less`);
  return { kind: 'value', value, understood: isPlain ? null : describe(value, rules, mark) };
}

/** Reads a number or measurement as people write it: all of the text, or none of it. */
export function readAmount(text: string, rules: AmountRules, mark: DecimalMark): Amount {
  if (text.length > LONGEST_AMOUNT)
    return problem(`That is too long: use up to ${LONGEST_AMOUNT} characters`);
  // Adding zero turns -0 into 0.
  if (PLAIN_NUMBER[mark].test(text.trim()))
    return underRules(Number(text.replace(',', '.')) + 0, true, rules, mark);

  const plain = plainCharacters(text, mark);
  if (plain === '') return { kind: 'empty' };
  const field = rules.unit && unitById(rules.unit);
  const amount = rules.percent ? plain.replace(/([\d.,]) ?%$/, '$1') : plain;
  return orProblem(() =>
    underRules(totalOf(partsOf(amount, field?.category, mark), field), false, rules, mark),
  );
}
