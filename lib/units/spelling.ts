import { plainCharacters } from '@/lib/numbers/characters';

/** Words that people mix freely with their symbols, as in "km per hour" and "litres/min". */
const SHORT_FORMS = new Map(
  Object.entries({
    millimetre: 'mm',
    centimetre: 'cm',
    metre: 'm',
    mtr: 'm',
    kilometre: 'km',
    inch: 'in',
    foot: 'ft',
    feet: 'ft',
    yard: 'yd',
    mile: 'mi',
    millilitre: 'ml',
    litre: 'l',
    ltr: 'l',
    gallon: 'gal',
    fluid: 'fl',
    teaspoon: 'tsp',
    tablespoon: 'tbsp',
    kilogram: 'kg',
    pound: 'lb',
    ounce: 'oz',
    newton: 'n',
    second: 's',
    sec: 's',
    minute: 'min',
    hour: 'h',
    hr: 'h',
    rev: 'revolution',
    degree: '°',
    deg: '°',
    degc: '°c',
    degf: '°f',
    celciu: 'celsiu',
    farenheit: 'fahrenheit',
    per: '/',
    an: '/',
    a: '/',
    of: '',
    square: 'sq',
    cubic: 'cu',
    imperial: 'uk',
    imp: 'uk',
    british: 'uk',
    american: 'us',
  }),
);

const SMALL_DIGITS: Record<string, string> = { '²': '2', '³': '3', '₂': '2', '₀': '0' };
const REGIONS = ['metric', 'us', 'uk'];

/** The words of a unit's name, in lower case and British spelling. */
export function wordsOf(text: string): string[] {
  const spelt = plainCharacters(text.toLowerCase())
    .replace(/[²³₂₀]/g, (digit) => SMALL_DIGITS[digit])
    .replace(/\^/g, '')
    .replace(/\bu\.([sk])\b/, 'u$1')
    .replace(/(met|lit)er/g, '$1re')
    .replace(/gramme/g, 'gram');
  return spelt.match(/[/°]|[^/° ·⋅*.()-]+/g) ?? [];
}

/** Singular and short. Names in the table lose a final s too, so "Celsius" still meets itself. */
export function shortForm(word: string): string {
  const singular = word.length > 2 ? word.replace(/(ch|x)es$|s$/, '$1') : word;
  return SHORT_FORMS.get(singular) ?? singular;
}

/** What every way of writing one unit has in common: "sq. feet", "ft^2" and "ft²" are all "ft2". */
export function spellingOf(text: string): { key: string; region: string | undefined } {
  const words = wordsOf(text).map(shortForm);
  // On its own, "us" is a microsecond.
  const region = words.length > 1 ? REGIONS.find((each) => words.includes(each)) : undefined;
  const key = (region ? words.filter((word) => !REGIONS.includes(word)) : words)
    .join(' ')
    .replace(/\bsq (\w+)|(\w+) squared/g, (_, after = '', before = '') => `${after}${before}2`)
    .replace(/\bcu (\w+)|(\w+) cubed/g, (_, after = '', before = '') => `${after}${before}3`)
    // A space stays before a number, as "ft 2" is not "ft2".
    .replace(/(\/) | (?!\d)/g, '$1');
  return { key, region };
}
