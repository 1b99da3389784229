import { toDegrees, toRadians } from '@/lib/angles';
import type { DecimalMark } from '@/lib/device/system';
import { readAmount, type Amount } from '@/lib/numbers/amount';
import { formatFixed, formatRounded, withSymbol } from '@/lib/numbers/format';
import { problem } from '@/lib/numbers/unreadable';
import { roundTo } from '@/lib/rounding';

/** Each unit but the degree is a rise over this much run. */
const RUNS = { '%': 100, 'mm/m': 1000, 'in/ft': 12 } as const;
const DECIMALS = { '°': 1, '%': 1, 'mm/m': 0, 'in/ft': 2 } as const;

export const GRADIENT_UNITS = ['°', '%', 'mm/m', 'in/ft'] as const;

type GradientUnit = (typeof GRADIENT_UNITS)[number];

/** Past this the level measures from its next edge. */
const STEEPEST_TARGET_DEG = 45;
/** A rise over a run has no meaning from the vertical on. */
const STEEPEST_RUN_DEG = 89;

export type Gradient = { value: number; unit: GradientUnit; text: string };

export function gradientOf(degrees: number, wanted: GradientUnit, mark: DecimalMark): Gradient {
  const size = Math.abs(degrees);
  const unit = size > STEEPEST_RUN_DEG ? '°' : wanted;
  const value = roundTo(unit === '°' ? size : Math.tan(toRadians(size)) * RUNS[unit], DECIMALS[unit]);
  return { value, unit, text: withSymbol(formatFixed(value, DECIMALS[unit], mark), unit) };
}

const WRITTEN_UNITS: [RegExp, GradientUnit][] = [
  [/(%|per ?cent)$/i, '%'],
  [/mm\s*(\/|per)\s*m(etre|eter)?$/i, 'mm/m'],
  [/(in(ch|ches)?|["”″])\s*(\/|per)\s*(ft|foot)$/i, 'in/ft'],
  [/([°º]|deg(rees?)?)$/i, '°'],
];

function readDegrees(text: string, fieldUnit: GradientUnit, mark: DecimalMark): Amount {
  const written = WRITTEN_UNITS.find(([pattern]) => pattern.test(text));
  const unit = written?.[1] ?? fieldUnit;
  if (!written && unit !== 'in/ft' && /^\d+\s*\/\s*\d+$/.test(text)) {
    return problem(`Is that a ratio? Type ${text.replace('/', ':')}, or ${withSymbol(text, unit)}`);
  }
  const terms = written ? [text.replace(written[0], '')] : text.split(/:|in(?=\s*[\d.,])/i);
  if (terms.length > 2) return problem('A ratio has two numbers, as in 1:40');

  const values: number[] = [];
  for (const term of terms) {
    const amount = readAmount(term, { sign: values.length === 0 ? 'zero-or-more' : 'positive' }, mark);
    if (amount.kind !== 'value') return amount.kind === 'empty' ? problem('A number is missing') : amount;
    values.push(amount.value);
  }
  const [rise, run = unit === '°' ? null : RUNS[unit]] = values;
  const value = run === null ? rise : toDegrees(Math.atan2(rise, run));
  return { kind: 'value', value, understood: `${formatRounded(value, 2, mark)}°` };
}

/** Reads "2%", "1:40", "1 in 40" or a plain number in the field's unit, as degrees. */
export function readTarget(text: string, fieldUnit: GradientUnit, mark: DecimalMark): Amount {
  if (text.trim() === '') return { kind: 'empty' };
  const amount = readDegrees(text.trim(), fieldUnit, mark);
  return amount.kind === 'value' && amount.value > STEEPEST_TARGET_DEG
    ? problem('Enter a slope of 45° or less')
    : amount;
}

export const namesItsUnit = (text: string): boolean => /[a-z:%°º]/i.test(text);

/** The target's text with its unit spelled out, so that it keeps its meaning away from the field. */
export const spelledOut = (text: string, fieldUnit: GradientUnit): string =>
  text.trim() === '' || namesItsUnit(text) ? text.trim() : withSymbol(text.trim(), fieldUnit);
