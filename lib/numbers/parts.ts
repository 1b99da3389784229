import type { DecimalMark } from '@/lib/device/system';
import type { Category } from '@/lib/units/categories';
import { unitsNamed } from '@/lib/units/names';
import type { Unit } from '@/lib/units/units';

import type { Numeral } from './numeral';
import { leadingNumeral } from './numeral';
import { Unreadable } from './unreadable';

/** A unit as it was typed, and each unit of the field's category that it may mean. */
export type Label = { text: string; units: Unit[] };

/** One number of an amount. `joint` is the sign and spaces before it. */
export type Part = { joint: string; numeral: Numeral; label: Label | null };

const LONGEST_UNIT_NAME = 48;
/** What may stand between a number and its unit: 12-inch, 5/8ths of an inch, 1/2 a cup. */
const FILLER = /^(-|(ths?)?( of)?( an?)? )(?=[a-z])/i;
const WORD = /^[a-zà-öø-ÿ]+/i;

/** The longest unit name that the text starts with. Names may hold spaces and digits, as L/100 km does. */
function leadingLabel(text: string): Label | null {
  if (!/^[a-zå°'"]/i.test(text)) return null;
  const pieces = /[a-zåö]+\.?|\d+|[^ ]/gi;
  let longest: Label | null = null;
  for (let piece = pieces.exec(text); piece && piece.index < LONGEST_UNIT_NAME; piece = pieces.exec(text)) {
    if (piece[0] === '+') break;
    if (/^[-.(*·⋅^/]/.test(piece[0])) continue;
    const name = text.slice(0, pieces.lastIndex);
    const units = unitsNamed(name);
    if (units.length > 0) longest = { text: name, units };
  }
  return longest;
}

function labelIn(text: string, category: Category | undefined, touchesNumber: boolean): Label | null {
  // As a length, 5ft2 is somebody's height and not five square feet.
  const isHeight = touchesNumber && category?.id === 'length' && /^(ft|foot|feet)\d/i.test(text);
  const label = leadingLabel(isHeight ? text.replace(/\d.*/, '') : text);
  if (!label) return null;
  if (!category) throw new Unreadable('Enter a number without a unit');
  const units = label.units.filter((unit) => unit.category === category);
  if (units.length > 0) return { text: label.text, units };
  const [{ symbol, category: other }] = label.units;
  throw new Unreadable(
    `“${symbol}” measures ${other.name.toLowerCase()}, not ${category.name.toLowerCase()}`,
  );
}

function whyNoNumber(rest: string, joint: string, isFirst: boolean): string {
  if (rest === '') return `Enter a number after the ${joint.includes('+') ? 'plus' : 'minus'} sign`;
  if (/^[+-]/.test(rest)) return 'Use one sign at a time';
  if (/^([×*]|x(?![a-z]))/i.test(rest) && !isFirst)
    return 'Enter one amount: you can add or subtract, but not multiply';
  if (/^[.,]$/.test(rest) && isFirst) return 'Enter digits after the decimal mark';
  if (/^e[+-]?$/i.test(rest) && !isFirst) return 'Finish the power of ten, as in 1e3';
  const word = WORD.exec(rest)?.[0];
  if (!word) return `“${Array.from(rest)[0]}” does not belong here`;
  return isFirst || joint.trim()
    ? `Enter a number in place of “${word}”`
    : `“${word}” is not a unit that fits here`;
}

/** The mark that is not the phone's own, where it is read as thousands and where it is read as decimals. */
const OTHER_MARK: Record<DecimalMark, RegExp[]> = {
  '.': [/^[1-9]\d{0,2},\d{3}$/, /^(\d*,(\d\d?|\d{4,})|0?,\d{3})$/],
  ',': [/^[1-9]\d{0,2}\.\d{3}$/, /^(\d*\.(\d\d?|\d{4,})|0?\.\d{3})$/],
};

/** In 2,440 + 1,2 one comma would group thousands while the other marks decimals. */
const usesMarkBothWays = (parts: Part[], mark: DecimalMark): boolean =>
  OTHER_MARK[mark].every((use) => parts.some(({ numeral }) => use.test(numeral.text)));

/** Splits the whole of a text in plain characters into numbers and their units. */
export function partsOf(text: string, category: Category | undefined, mark: DecimalMark): Part[] {
  const parts: Part[] = [];
  let rest = text;
  while (rest !== '') {
    const joint = /^ ?[+-]? ?/.exec(rest)![0];
    rest = rest.slice(joint.length);
    const numeral = leadingNumeral(rest, mark);
    if (!numeral) throw new Unreadable(whyNoNumber(rest, joint, parts.length === 0));
    rest = rest.slice(numeral.text.length).replace(FILLER, ' ');
    const label = labelIn(rest.trimStart(), category, !rest.startsWith(' '));
    if (label) rest = rest.trimStart().slice(label.text.length);
    parts.push({ joint, numeral, label });
    // "5 ft, 3 in" and "5 feet and 3 inches" are one measurement.
    if (label) rest = rest.replace(/^(,|,? and) (?=\d)/i, ' ');
  }
  if (usesMarkBothWays(parts, mark))
    throw new Unreadable(
      `Use a ${mark === '.' ? 'dot' : 'comma'} for decimals, so that none is read as thousands`,
    );
  return parts;
}
