import { readAmount, type Amount } from '@/lib/numbers/amount';
import { formatNumber, withSymbol } from '@/lib/numbers/format';
import { problem, type Problem } from '@/lib/numbers/unreadable';
import { unitById, type UnitId } from '@/lib/units';

import type { Example, Mode, Solution } from './calculator';
import type { Field } from './fields';
import { printerFor, type Notation } from './printer';
import { inSystem, toBase, type PerSystem } from './systems';

/** The text of each field that has been typed in, by key. */
export type Typed = Record<string, string>;

/** A field as it stands on screen. */
export type Input = {
  key: string;
  field: Field;
  label: string;
  unit: UnitId | undefined;
  symbol: string;
  text: string;
  amount: Amount;
  /** The amount and its unit in words, once there is one. */
  given: string;
};

export type Outcome = Solution | Problem | { kind: 'waiting'; message: string };

export type Work = { inputs: Input[]; outcome: Outcome };

// Within these sizes no formula can overflow.
const SMALLEST = 1e-9;
const LARGEST = 1e12;

/** One of our own figures as the user would have typed it. */
export const asTyped = (
  value: PerSystem<number | string>,
  { system, mark }: Omit<Notation, 'unit'>,
): string => String(inSystem(value, system)).replace('.', mark);

export const typedExample = ({ inputs }: Example, notation: Notation): Typed =>
  Object.fromEntries(Object.entries(inputs).map(([key, value = '']) => [key, asTyped(value, notation)]));

function usable(amount: Amount, { isOptional }: Field): Amount {
  if (amount.kind === 'empty' && isOptional) return { kind: 'value', value: 0, understood: null };
  if (amount.kind !== 'value' || amount.value === 0) return amount;
  if (Math.abs(amount.value) > LARGEST) return problem('That number is too large');
  return Math.abs(amount.value) < SMALLEST ? problem('That number is too small') : amount;
}

function inputOf(key: string, field: Field, typed: Typed, notation: Notation): Input {
  const { system, mark } = notation;
  const unit = field.unit === 'chosen' ? notation.unit : field.unit && inSystem(field.unit, system);
  const symbol = unit ? unitById(unit).symbol : field.percent ? '%' : '';
  const text = typed[key] ?? asTyped(field.usual ?? '', notation);
  const amount = usable(readAmount(text, { ...field, unit }, mark), field);
  // A converted measurement can recur for ever, while a plain number is repeated in full.
  const given =
    amount.kind === 'value' ? withSymbol(formatNumber(amount.value, mark, unit ? 7 : 12), symbol) : '';
  return { key, field, label: inSystem(field.label, system), unit, symbol, text, amount, given };
}

function outcomeOf(mode: Mode, inputs: Input[], notation: Notation): Outcome {
  const unread = inputs.find(({ amount }) => amount.kind === 'problem');
  if (unread) return problem(`Check “${unread.label}”`);
  const values: Record<string, number> = {};
  const words: Record<string, string> = {};
  for (const { key, label, unit, amount, given } of inputs) {
    if (amount.kind !== 'value') return { kind: 'waiting', message: `Fill in “${label}”` };
    values[key] = unit ? toBase(amount.value, unit) : amount.value;
    words[key] = given;
  }
  return mode.solve(values, printerFor(notation), words);
}

/** Reads a mode's fields and, if they allow it, solves it. */
export function workOut(mode: Mode, typed: Typed, notation: Notation): Work {
  const inputs = Object.entries(mode.fields).map(([key, field]) => inputOf(key, field, typed, notation));
  return { inputs, outcome: outcomeOf(mode, inputs, notation) };
}
