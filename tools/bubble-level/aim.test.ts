import { formatRise } from '@/lib/level/slope';

import { liftFor, missTowards } from './advice';
import { gradientOf, readTarget, spelledOut } from './gradient';
import { strayFrom } from './tolerance';

const onEdge = (x) => ({ face: 'left', x, y: 0 });

it('raises the left end 4.2 mm for 0.4° over 600 mm', () => {
  const { end, rise } = liftFor(onEdge(0.4), 0, 600);
  expect([end, formatRise(rise, 'metric', '.')]).toEqual(['left', '4.2 mm']);
});

it('gives sixteenths of an inch: 48 in × sin 1° is 0.838 in', () => {
  const { end, rise } = liftFor(onEdge(-1), 0, 48);
  expect([end, formatRise(rise, 'imperial', '.')]).toEqual(['right', '13/16 in']);
});

it('follows the steeper direction when lying flat', () => {
  expect(liftFor({ face: 'back', x: 0.3, y: -2 }, 0, null)).toEqual({ end: 'top', rise: null });
});

it('reaches a target by raising the end that is already high', () => {
  expect(liftFor(onEdge(0.5), 2, null).end).toBe('right');
  expect(liftFor(onEdge(-0.5), 2, null).end).toBe('left');
  expect(missTowards(onEdge(-2.25), 2).x).toBe(-0.25);
});

const oneIn = (run) => (Math.atan(1 / run) * 180) / Math.PI;

it.each([
  ['level', 0, [-0.54, 0.5], [0.56]],
  ['1:500', oneIn(500), [oneIn(800), oneIn(360)], [0, oneIn(300)]],
  ['1:80', oneIn(80), [oneIn(99), -oneIn(67)], [oneIn(260), oneIn(101), oneIn(66)]],
  ['1:40', oneIn(40), [oneIn(49), oneIn(34)], [oneIn(51), oneIn(33)]],
  ['10°', 10, [9.5, 10.54], [9.4, 10.6]],
])('turns green for %s only near it', (_, target, near, far) => {
  expect([...near, ...far].filter((degrees) => strayFrom(onEdge(degrees), target) <= 1)).toEqual(near);
});

it('allows half a degree across a shallow slope', () => {
  const isMet = (x) => strayFrom({ face: 'back', x, y: oneIn(80) }, oneIn(80)) <= 1;
  expect([0.5, 0.6].map(isMet)).toEqual([true, false]);
});

it.each([
  ['°', '45.0°'],
  ['%', '100.0%'],
  ['mm/m', '1000 mm/m'],
  ['in/ft', '12.00 in/ft'],
])('shows 45° in %s as %s', (unit, text) => {
  expect(gradientOf(-45, unit, '.').text).toBe(text);
});

it('falls back to degrees where a rise over a run has no meaning', () => {
  expect(gradientOf(120, '%', '.').text).toBe('120.0°');
});

it.each([
  ['2%', '°', 2 / 100],
  ['2,5 %', '°', 1 / 40],
  ['1:40', '°', 1 / 40],
  [' 1 in 40 ', '%', 1 / 40],
  ['25', 'mm/m', 1 / 40],
  ['1/4', 'in/ft', 1 / 48],
  ['1/4" per foot', '°', 1 / 48],
  ['45 degrees', '%', 1],
])('reads the target "%s" in a %s field', (text, unit, tangent) => {
  const degrees = (Math.atan(tangent) * 180) / Math.PI;
  expect(readTarget(text, unit, '.').value).toBeCloseTo(degrees, 9);
  expect(readTarget(spelledOut(text, unit), 'mm/m', '.').value).toBeCloseTo(degrees, 9);
});

it.each([
  ['1/40', /ratio\? Type 1:40/],
  ['1:0', /positive/],
  ['1:', /missing/],
  ['1:2:3', /two numbers/],
  ['60', /45° or less/],
])('refuses the target "%s"', (text, message) => {
  expect(readTarget(text, '°', '.').message).toMatch(message);
});
