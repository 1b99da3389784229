import type { DecimalMark } from '@/lib/device/system';

import { Unreadable } from './unreadable';

/** A number, and the text that it was read from. */
export type Numeral = { value: number; text: string };

/** Thousands parted by spaces or Swiss apostrophes, or else any run of digits and marks; then an exponent. */
const DECIMAL =
  /^([1-9]\d{0,2}(?: \d{3}(?!\d| ?\/)|'\d{3}(?![\d"/]))+(?:[.,][\d.,]*)?|[.,]?\d[\d.,]*)(e[+-]?\d+)?/i;
const UNGROUPED = /^\d*[.,]?\d*$/;
/** Groups of three, or Indian groups of two before the last three; then the other mark and the decimals. */
const GROUPED = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

function plainDigits(digits: string, hasExponent: boolean, mark: DecimalMark): string {
  const grouped = GROUPED.exec(digits);
  // Only the likes of 1,000 and 1.234 can be read both ways, and there the phone's decimal mark decides.
  if (UNGROUPED.test(digits) && (!grouped || hasExponent || digits.includes(mark)))
    return digits.replace(',', '.');
  if (!grouped) throw new Unreadable(`Check the dots and commas in ${digits}`);
  return `${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`;
}

function leadingDecimal(text: string, mark: DecimalMark): Numeral | null {
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const [whole, digits, exponent = ''] = match;
  const value = Number(plainDigits(digits, exponent !== '', mark) + exponent);
  if (value === Infinity) throw new Unreadable('That number is too large');
  if (value === 0 && /[1-9]/.test(digits)) throw new Unreadable('That number is too small');
  return { value, text: whole };
}

function divide(top: number, bottom: number): number {
  if (bottom === 0) throw new Unreadable('A fraction cannot have 0 below the line');
  return top / bottom;
}

/** The decimal, fraction or mixed number that the text starts with. It has no sign. */
export function leadingNumeral(text: string, mark: DecimalMark): Numeral | null {
  const first = leadingDecimal(text, mark);
  if (!first) return null;
  const rest = text.slice(first.text.length);
  // Tradespeople write 5-1/2 for five and a half, and cooks 5 and 1/2.
  const slash = /^(?:(?:[ -]| (?:and|&) )(\d+))? ?\/ ?/i.exec(rest);
  if (!slash) return first;

  const bottom = leadingDecimal(rest.slice(slash[0].length), mark);
  if (!bottom) throw new Unreadable('Finish the fraction, as in 3/4');
  const whole = first.text + slash[0] + bottom.text;
  if (slash[1] === undefined) return { value: divide(first.value, bottom.value), text: whole };

  const fraction = divide(Number(slash[1]), bottom.value);
  if (!Number.isInteger(first.value)) throw new Unreadable('Use decimals or a fraction, not both');
  if (fraction >= 1 || /^0\d/.test(slash[1])) {
    throw new Unreadable('The fraction must be less than 1, as in 1 3/4');
  }
  return { value: first.value + fraction, text: whole };
}
