import type { CategoryId } from './categories';
import { unitsNamed } from './names';
import { shortForm, wordsOf } from './spelling';
import type { Unit } from './units';
import { allUnits, unitsOf } from './units';

const wordsByUnit = new Map<Unit, string[]>();

function wordsFor(unit: Unit): string[] {
  let words = wordsByUnit.get(unit);
  if (!words) {
    words = wordsOf([unit.symbol, unit.name, ...unit.aliases].join(' ').replace(/=/g, ''));
    // Half-typed American spellings, such as "mete", must match as well.
    words = words.flatMap((word) => [word, shortForm(word), word.replace(/tre$/, 'ter')]);
    wordsByUnit.set(unit, words);
  }
  return words;
}

/** For the unit picker: the units that the text names, then those with words that start with it or contain it. */
export function searchUnits(text: string, category?: CategoryId): Unit[] {
  const units = category ? unitsOf(category) : allUnits();
  const typed = wordsOf(text);
  if (typed.length === 0) return units;
  const matching = (matches: (word: string, part: string) => boolean): Unit[] =>
    units.filter((unit) => typed.every((part) => wordsFor(unit).some((word) => matches(word, part))));
  const shortForms = new Map(typed.map((part) => [part, shortForm(part)]));
  const found = [
    ...unitsNamed(text.trim()).filter((unit) => units.includes(unit)),
    ...matching((word, part) => word.startsWith(part) || word === shortForms.get(part)),
    ...matching((word, part) => part.length > 2 && word.includes(part)),
  ];
  return Array.from(new Set(found));
}
