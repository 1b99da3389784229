import { CHOICES, readLink, withNewest } from './memory';
import { outcomeOf, readingOf } from './outcome';

test.each([
  [{ value: '5', from: 'ft', to: 'm' }, '5 ft m'],
  [{ value: '5', from: 'ft' }, '5 ft cm'],
  [{ value: '5', from: 'cm' }, '5 cm in'],
  [{ value: '5', from: 'ft', to: 'kg' }, '5 ft cm'],
  [{ value: ['5', '6'], from: 'lb', to: 'constructor' }, '1 lb kg'],
  [{ value: '5', from: 'cubit', to: 'm' }, null],
  [{}, null],
])('the link %j opens on %j', (link, expected) => {
  const request = readLink(link, [], 'metric');
  expect(request && `${request.text} ${request.from} ${request.to}`).toBe(expected);
});

test('a stored pair from two categories is not used', () => {
  expect(CHOICES.metric.read({ recent: [{ text: '1', from: 'm', to: 'kg' }] }).recent).toEqual([]);
});

test('a huge paste is remembered short, and still refused', () => {
  const [kept] = withNewest([], { text: '1'.repeat(1e6), from: 'm', to: 'cm' });
  expect(kept.text).toHaveLength(201);
  expect(readingOf(kept, '.')).toContain('too long');
});

test.each([
  ['2500', 'mm', 'ft', '≈ 8 ft 2 7/16 in'],
  ['160.02', 'cm', 'in', '5 ft 3 in'],
  ['1', 'in', 'cm', null],
  ['52', 'oz', 'kg', '3 lb 4 oz'],
  ['70', 'kg', 'st', '≈ 11 st 0.3 lb'],
  ['1', 'L', 'mL', null],
])('%s %s in %s is also %j', (text, from, to, inParts) => {
  expect(outcomeOf({ text, from, to }, '.').inParts).toBe(inParts);
});

test('a result that overflows is refused', () => {
  expect(readingOf({ text: '1e308', from: 'km', to: 'mm' }, '.')).toBe('The result is too large to show');
});
