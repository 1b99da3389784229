import { spellingOf } from './spelling';
import type { Unit } from './units';
import { allUnits } from './units';

type Name = { unit: Unit; text: string; region: string | undefined; caseMatters: boolean };

let byKey: Map<string, Name[]> | undefined;

function nameTable(): Map<string, Name[]> {
  if (byKey) return byKey;
  byKey = new Map();
  // Proper names go in first, so that "degree" is an angle before it is a temperature.
  const proper = allUnits().map((unit) => ({ unit, names: [unit.symbol, unit.name] }));
  const informal = allUnits().map((unit) => ({ unit, names: unit.aliases }));
  for (const { unit, names } of [...proper, ...informal]) {
    for (const written of names) {
      const caseMatters = written.startsWith('=');
      const text = caseMatters ? written.slice(1) : written;
      const { key, region } = spellingOf(text);
      byKey.set(key, [...(byKey.get(key) ?? []), { unit, text, region, caseMatters }]);
    }
  }
  return byKey;
}

/** Letter case tells units apart only in the first word: Mb/sec is Mb/s, and not MB/s. */
const firstWord = (text: string): string => text.split(/[ /]/)[0];

/** In mJ or mHz the small m was meant, so it is never read as mega. */
const turnsMilliToMega = (typed: string, name: Name): boolean =>
  /^m[A-Z]/.test(typed) && /^M[A-Z]/.test(name.text);

/**
 * Every unit that the text may name, the closest match first. Within a category a match in letter case
 * rules out the rest, and a word such as "cup" gives each of its variants.
 */
export function unitsNamed(text: string): Unit[] {
  const { key, region } = spellingOf(text);
  const names = (nameTable().get(key) ?? []).filter(
    (name) =>
      (!region || name.region === region) &&
      (!name.caseMatters || name.text === text) &&
      !turnsMilliToMega(text, name),
  );
  const exact = names.filter((name) => firstWord(name.text) === firstWord(text));
  const loose = names.filter((name) => !exact.some(({ unit }) => unit.category === name.unit.category));
  const ranked = [...exact, ...loose.filter((name) => name.region === region), ...loose];
  return Array.from(new Set(ranked.map((name) => name.unit)));
}
