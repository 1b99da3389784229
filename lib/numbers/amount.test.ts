import fc from 'fast-check';

import { allUnits, formatQuantity } from '@/lib/units';

import { readAmount } from './amount';
import {
  formatFeetAndInches,
  formatFixed,
  formatInches,
  formatNumber,
  formatPoundsAndOunces,
  formatRounded,
} from './format';

/** The value, or else the message. */
function read(text, unit, mark = '.', rules = {}) {
  const amount = readAmount(text, { unit, ...rules }, mark);
  return amount.kind === 'value' ? amount.value : amount.message;
}

describe.each(['.', ','])('with the decimal mark %s', (mark) => {
  test.each([
    ['1.5', 1.5],
    ['1,15', 1.15],
    ['1.05', 1.05],
    ['.5', 0.5],
    [',5', 0.5],
    ['1.', 1],
    ['1,', 1],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1.234.567', 1234567],
    ['1,00,000', 100000],
    ['1 234', 1234],
    ['1\u00a0234,567', 1234.567],
    ['1\u202f234\u2009567', 1234567],
    ["1'234.5", 1234.5],
    ['3/4', 0.75],
    ['3 / 4', 0.75],
    ['1 1/2', 1.5],
    ['1 125/500', 1.25],
    ['1 234 1/2', 1234.5],
    ['5-1/2', 5.5],
    ['-5-1/2', -5.5],
    ['5 - 1/2', 4.5],
    ['2½', 2.5],
    ['2 ½', 2.5],
    ['2-½', 2.5],
    ['-½', -0.5],
    ['1e3', 1000],
    ['1,234E3', 1234],
    ['2.5e-3', 0.0025],
    ['−4', -4],
    ['– 4', -4],
    ['+4', 4],
    ['  7\n', 7],
    ['-0', 0],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['١٫٢٥٠', 1.25],
    ['١٬٢٥٠', 1250],
    ['۱۲', 12],
    ['\u200e-3', -3],
    ['2.4 + 1.15', 3.55],
    ['0.1+0.2', 0.3],
    ['2 - 0.5', 1.5],
    ['2-0.5', 1.5],
    ['0.3 - 0.1 - 0.2', 0],
  ])('%j is %d', (text, value) => expect(read(text, undefined, mark)).toBe(value));

  test.each([
    [`5' 3 7/16"`, 'in', 63.4375],
    ['5’ 3 7/16”', 'in', 63.4375],
    ['5′3″', 'in', 63],
    ["5'3''", 'in', 63],
    ["5' 3", 'in', 63],
    [`5'-3"`, 'in', 63],
    [`5'-3-1/2"`, 'in', 63.5],
    [`5'3½"`, 'in', 63.5],
    ['5-1/2"', 'in', 5.5],
    ['5ft2', 'in', 62],
    ['1/2-inch', 'mm', 12.7],
    ['5/8ths of an inch', 'in', 0.625],
    ['1 and 1/2 ft', 'in', 18],
    ['5ft3in', 'in', 63],
    ['5 ft. 3 in.', 'in', 63],
    ['5 Feet and 3 Inches', 'in', 63],
    ['5 ft, 3 in', 'in', 63],
    ['-5 ft 3 in', 'in', -63],
    ['5 ft - 3 in', 'in', 57],
    ['8 ft - 2 ft 6 in', 'in', 66],
    [`5' 3 + 2"`, 'in', 65],
    ['5 ft 3 in', 'cm', 160.02],
    ['30 cm', 'm', 0.3],
    ['30CM', 'm', 0.3],
    ['4 in + 4 in + 4 in', 'ft', 1],
    ['1m20', 'm', 1.2],
    ['1m05', 'cm', 105],
    ["1'000 mm", 'm', 1],
    ['2 m + 30 cm', 'mm', 2300],
    ['3 lb 4 oz', 'oz', 52],
    ['11 st 4', 'lb', 158],
    ['12°30′', 'deg', 12.5],
    [`0°0'36"`, 'deg', 0.01],
    ['1h30m', 'min', 90],
    ['1h30', 'min', 90],
    ['212F', 'degC', 100],
    ['-4 °C', 'degF', 24.8],
    ['20℃', 'degF', 68],
    ['70°', 'degF', 70],
    ['20 + 5', 'degC', 25],
    ['9 sq ft', 'yd2', 1],
    ['9ft2', 'yd2', 1],
    ['2 m^2', 'cm2', 20000],
    ['4 pints', 'gal-uk', 0.5],
    ['8 oz', 'cup-us', 1],
    ['1 cup (metric)', 'mL', 250],
  ])('%j in %s is %d', (text, unit, value) => expect(read(text, unit, mark)).toBe(value));

  test.each([
    ['3 x 4', 'm', 'not multiply'],
    ['3m*4m', 'm', 'not multiply'],
    ['5 kg', 'm', '“kg” measures mass, not length'],
    ['5 ft2', 'm', 'measures area'],
    ['5 m', undefined, 'without a unit'],
    ['12abc', 'm', '“abc” is not a unit'],
    ['abc', 'm', 'Enter a number'],
    ['Infinity', 'm', 'Enter a number'],
    ['0x10', 'm', 'not multiply'],
    ['1/0', 'm', '0 below the line'],
    ['3/', 'm', 'Finish the fraction'],
    ['1/2/3', 'm', '“/”'],
    ['1 5/4', 'm', 'less than 1'],
    ['1.5 1/2', 'm', 'not both'],
    ['1e999', 'm', 'too large'],
    ['1e308 mi', 'mm', 'too large'],
    ['1e-999', 'm', 'too small'],
    ['1e', 'm', 'power of ten'],
    ['6-2', 'ft', 'feet and inches'],
    ['12-6 1/2', 'ft', 'feet and inches'],
    ['1.2.3', 'm', 'dots and commas'],
    ['1,23.5', 'm', 'dots and commas'],
    ['1..5', 'm', 'dots and commas'],
    ['1 23', 'm', 'between the numbers'],
    ['1, 5', 'm', 'between the numbers'],
    ['½2', 'm', 'between the numbers'],
    ['10²', 'm', '“²”'],
    ['1:30', 'min', '“:”'],
    ['5%', 'm', '“%”'],
    ['-', 'm', 'after the minus'],
    ['2 +', 'm', 'after the plus'],
    ['--2', 'm', 'one sign'],
    ['1m5', 'm', 'Add a unit after 5'],
    ["5' 13", 'm', 'Add a unit after 13'],
    ['20 + 30 cm', 'm', 'Add a unit after 20'],
    ['3 in 5 ft', 'm', 'larger unit first'],
    [`5' - 3"`, 'm', 'to subtract'],
    ['10-12', 'm', 'Enter one amount'],
    ['5lb-4oz', 'kg', 'Enter one amount'],
    ['20 C + 10 F', 'degC', 'one temperature'],
    ['-460 F', 'degC', 'absolute zero'],
    ['-1', 'K', 'absolute zero'],
    ['0 km/L', 'L/100km', 'Enter a positive number'],
    ['1 cup', 'mL', 'Say which: US cup, UK cup or metric cup'],
    ['2 tons', 'kg', 'Say which'],
    ['18 mil', 'm', 'mm or thou'],
    ['2 gallons', 'L', 'US gal or UK gal'],
  ])('%j in %s is refused: %s', (text, unit, cause) => expect(read(text, unit, mark)).toContain(cause));
});

test('one mark before three digits follows the phone', () => {
  expect(['1,000', '1.234'].map((text) => read(text, 'm', '.'))).toEqual([1000, 1.234]);
  expect(['1,000', '1.234'].map((text) => read(text, 'm', ','))).toEqual([1, 1234]);
});

test.each([
  ['1.5', { unit: 'm' }, '.', null],
  ['1,', { unit: 'm' }, ',', null],
  ['1,000', { unit: 'm' }, '.', '1000 m'],
  ['30 cm', { unit: 'm' }, ',', '0,3 m'],
  ['12°30′', { unit: 'deg' }, '.', '12.5°'],
  ['12½ %', { percent: true }, '.', '12.5%'],
  ['3/4', {}, '.', '0.75'],
])('%j under %j and %s is understood as %j', (text, rules, mark, understood) => {
  expect(readAmount(text, rules, mark)).toMatchObject({ kind: 'value', understood });
});

test.each([
  ['-5', { sign: 'zero-or-more' }, 'Enter a positive number'],
  ['0', { sign: 'zero-or-more' }, 0],
  ['0', { sign: 'positive' }, 'Enter a positive number'],
  ['2.5', { whole: true }, 'Enter a whole number'],
  ['1/3 + 1/3 + 1/3', { whole: true }, 1],
  ['50 cm', { min: 1 }, 'Enter 1 m or more'],
  ['3', { max: 2.5 }, 'Enter 2.5 m or less'],
  ['0.1 + 0.2', { max: 0.3 }, 0.3],
])('%j under %j gives %j', (text, rules, expected) => expect(read(text, 'm', '.', rules)).toBe(expected));

test.each([`5' 3 7/16"`, '0.5', '120 + 1/2', '30 cm', '1,234.5', '1e3'])(
  'nothing on the way to %j is a definite error',
  (text) => {
    for (let typed = 1; typed <= text.length; typed++) {
      const amount = readAmount(text.slice(0, typed), { unit: 'in', sign: 'positive', min: 0.25 }, '.');
      expect(amount.kind === 'value' || amount.mayBeHalfTyped).toBe(true);
    }
  },
);

test('a negative length is a definite error', () => {
  expect(readAmount('-5', { sign: 'zero-or-more' }, '.').mayBeHalfTyped).toBeUndefined();
});

test('blank text is empty, and over 200 characters is refused', () => {
  expect(readAmount(' \u00a0', {}, '.')).toEqual({ kind: 'empty' });
  expect(read(`${'1+'.repeat(99)}10`)).toBe(109);
  expect(read('1'.repeat(201))).toContain('too long');
});

describe('properties', () => {
  const marks = fc.constantFrom('.', ',');
  const everyday = fc.integer({ min: -1e7, max: 1e7 }).map((thousandths) => thousandths / 1000);
  const numbers = fc.oneof(everyday, fc.double({ min: -1e300, max: 1e300, noNaN: true }));
  const expectWithin = (actual, expected, error) =>
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(error);

  test('it takes back any printed number', () => {
    fc.assert(
      fc.property(numbers, everyday, marks, (number, small, mark) => {
        expectWithin(read(formatNumber(number, mark), undefined, mark), number, Math.abs(number) * 1e-9);
        expect(read(formatFixed(small, 3, mark), undefined, mark)).toBe(small);
        expect(read(formatRounded(small, 3, mark), undefined, mark)).toBe(small);
      }),
      { numRuns: 500 },
    );
  });

  test("it takes back a number with any unit's symbol", () => {
    for (const { id } of allUnits()) {
      fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e6 }), marks, (thousandths, mark) => {
          expect(read(formatQuantity(thousandths / 1000, id, mark), id, mark)).toBe(thousandths / 1000);
        }),
        { numRuns: 6 },
      );
    }
  });

  test('it takes back feet and inches, and pounds and ounces', () => {
    fc.assert(
      fc.property(everyday, marks, (number, mark) => {
        expectWithin(read(formatInches(number), 'in', mark), number, 1 / 32);
        expectWithin(read(formatFeetAndInches(number), 'in', mark), number, 1 / 32);
        expectWithin(read(formatPoundsAndOunces(number, mark), 'oz', mark), number, 0.0501);
      }),
      { numRuns: 300 },
    );
  });

  test('any text gives a finite number, a message or nothing', () => {
    const pieces = fc.constantFrom(
      ...`0 1 25 000 e308 . , / - + ' " ½ ° % m ft in F mpg constructor`.split(' '),
      ' ',
    );
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces }));
    fc.assert(
      fc.property(
        texts,
        fc.constantFrom(undefined, 'm', 'deg', 'degC', 'L/100km'),
        marks,
        (text, unit, mark) => {
          const amount = readAmount(text, { unit }, mark);
          return amount.kind === 'empty' || Number.isFinite(amount.value) || amount.message.length > 0;
        },
      ),
      { numRuns: 3000 },
    );
  });
});

test('one mark is never read both as thousands and as decimals', () => {
  expect(read('2,440 + 1,2', 'm', '.')).toContain('Use a dot for decimals');
  expect(read('2.440 + 0.125', 'm', ',')).toContain('Use a comma for decimals');
  expect(read('2,440 + 1,2', 'm', ',')).toBe(3.64);
  expect(read('2,440 + 1.2', 'm', '.')).toBe(2441.2);
});
