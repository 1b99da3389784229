import fc from 'fast-check';

import {
  allUnits,
  CATEGORIES,
  convert,
  convertChecked,
  formatInParts,
  isUnitId,
  searchUnits,
  unitBySymbol,
  unitsOf,
} from '.';

test('ids and symbols each find one unit', () => {
  expect(allUnits().length).toBeGreaterThanOrEqual(200);
  expect(allUnits()).toHaveLength(CATEGORIES.flatMap(({ rows }) => rows).length);
  expect(allUnits().map(({ symbol }) => unitBySymbol(symbol).id)).toEqual(allUnits().map(({ id }) => id));
  expect(unitBySymbol('µT').id).toBe('uT');
  expect(unitBySymbol('dB')).toBeUndefined();
  expect(['gal-us', 'gal', null].map(isUnitId)).toEqual([true, false, false]);
});

test.each([
  [1, 'mi', 'ft', 5280],
  [1, 'gal-us', 'cup-us', 16],
  [1.15, 'm', 'cm', 115],
  [100, 'degC', 'degF', 212],
  [-4, 'degC', 'degF', 24.8],
  [32, 'degF', 'degC', 0],
  [32.018, 'degF', 'degC', 0.01],
  [-459.67, 'degF', 'degC', -273.15],
  [-273.15, 'degC', 'K', 0],
  [0, 'm', 'ft', 0],
  [500, 'TiB', 'B', 500 * 2 ** 40],
])('%d %s in %s is exactly %d', (value, from, to, result) => {
  expect(convertChecked(value, from, to)).toEqual({ kind: 'value', value: result });
});

test.each([
  [-5, 'm', 'ft', 'Enter a positive number'],
  [-5, 'm2', 'ac', 'Enter a positive number'],
  [-5, 'L', 'mL', 'Enter a positive number'],
  [-5, 'kg', 'lb', 'Enter a positive number'],
  [0, 'mpg-us', 'L/100km', 'Enter a positive number'],
  [-273.16, 'degC', 'K', 'That is below absolute zero'],
  [Infinity, 'm', 'ft', 'That number is too large'],
  [1e300, 'ly', 'nm', 'The result is too large to show'],
])('%d %s to %s is refused', (value, from, to, message) => {
  expect(convertChecked(value, from, to)).toEqual({ kind: 'problem', message });
});

test('units of different categories do not convert', () => expect(() => convert(1, 'kg', 'm')).toThrow());

test.each(CATEGORIES.map(({ id }) => id))('conversions of %s round-trip', (category) => {
  const ids = fc.constantFrom(...unitsOf(category).map(({ id }) => id));
  // A temperature is only as exact as its distance from absolute zero.
  const floor = category === 'temperature' ? 500 : 0;
  fc.assert(
    fc.property(
      fc.double({ min: 1e-9, max: 1e12, noNaN: true }),
      ids,
      ids,
      (value, from, to) =>
        Math.abs(convert(convert(value, from, to), to, from) - value) <= 1e-12 * (value + floor),
    ),
  );
});

test.each([
  [2500, 'mm', '8 ft 2 7/16 in'],
  [3.25, 'lb', '3 lb 4 oz'],
  [10.5, 'st', '10 st 7 lb'],
  [100, 'km', null],
  [1, 'mg', null],
  [1, 'L', null],
])('%d %s in two parts is %j', (value, unit, text) => expect(formatInParts(value, unit, '.')).toBe(text));

describe('search', () => {
  const ids = (text, category) => searchUnits(text, category).map(({ id }) => id);

  test.each([
    ['m', 'm'],
    ['feet', 'ft'],
    ['kilomete', 'km'],
    ['sq f', 'ft2'],
    ['KWH', 'kWh'],
    ['imperial pi', 'pt-uk'],
    ['Mb', 'Mbit'],
    ['fahr', 'degF'],
  ])('%j finds %s first', (text, id) => expect(ids(text)[0]).toBe(id));

  test('it keeps to a category, and lists all of it for no text', () => {
    expect(ids('cups', 'volume')).toEqual(['cup-us', 'cup-uk', 'cup-metric']);
    expect(ids('gram', 'mass')).toEqual(['g', 'mg', 'kg', 'ug']);
    expect(ids(' ', 'temperature')).toEqual(['degC', 'degF', 'K', 'degR']);
    expect(ids('gram', 'length')).toEqual([]);
  });
});
