import {
  formatFeetAndInches,
  formatFixed,
  formatInches,
  formatNumber,
  formatPoundsAndOunces,
  thousandsOf,
} from './format';

test.each([
  [0.1 + 0.2, '0.3'],
  [-0, '0'],
  [-1234567.5, '-1234567.5'],
  [1 / 3, '0.3333333333'],
  [2 ** 40, '1099511627776'],
  [0.000001, '0.000001'],
  [1.5e-7, '1.5e-7'],
  [9.4607304725808e15, '9.460730473e15'],
])('%d prints as %s', (value, text) => {
  expect(formatNumber(value, '.')).toBe(text);
  expect(formatNumber(value, ',')).toBe(text.replace('.', ','));
});

test.each([
  [1611.3125, '1611.313'],
  [161.13125, '161.1313'],
  [-1.6113125, '-1.611313'],
])('the half in %d rounds away from zero at any scale', (value, text) => {
  expect(formatNumber(value, '.', 7)).toBe(text);
});

test.each([
  [2500 / 25.4, '8 ft 2 7/16 in'],
  [107.99, '9 ft 0 in'],
  [0.5, '1/2 in'],
  [12.25, '1 ft 1/4 in'],
  [-63.125, '-5 ft 3 1/8 in'],
  [-0.01, '0 in'],
])('%d inches print as %s', (inches, text) => expect(formatFeetAndInches(inches)).toBe(text));

test('inches alone keep their fraction', () => expect(formatInches(2500 / 25.4)).toBe('98 7/16 in'));

test.each([
  [52.5, '3 lb 4,5 oz'],
  [31.99, '2 lb 0 oz'],
  [4, '4 oz'],
])('%d ounces print as %s', (ounces, text) => expect(formatPoundsAndOunces(ounces, ',')).toBe(text));

test('a reading that rounds to zero has no sign', () => expect(formatFixed(-0.04, 1, ',')).toBe('0,0'));

it.each([
  ['5280', '5280'],
  ['1611.3125', '1611.3125'],
  ['63360', '63|360'],
  ['-273150,12345', '-273|150,12345'],
  ['+1609344%', '+1|609|344%'],
  ['0.000123456', '0.000123456'],
  ['9.46073e15', '9.46073e15'],
])('cuts %s at its thousands', (number, groups) => expect(thousandsOf(number).join('|')).toBe(groups));
