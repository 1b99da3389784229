import { changeFrom, followField, tickGapMs } from './field';

const EARTH = { x: 0, y: 30, z: -40 };

test('the zeros of a sensor that is calibrating are no reading', () =>
  expect(followField({ ...EARTH, t: 0 }, { x: 0, y: 0, z: 0, t: 0.02 })).toBeNull());

test.each([
  [10.25, 0.25],
  [600, 0],
  [3, 0],
])('after a sample at 10 s, one at %d s counts for %d s', (t, lasted) =>
  expect(followField({ ...EARTH, t: 10 }, { ...EARTH, t }).lasted).toBe(lasted),
);

test('a stronger or weaker field is a change, and turning the phone is not', () => {
  expect(changeFrom(50, { x: 0, y: 36, z: -48 })).toBe(10);
  expect(changeFrom(50, { x: 0, y: 24, z: -32 })).toBe(10);
  expect(changeFrom(50, { x: 40, y: 0, z: 30 })).toBe(0);
});

test('ticks are slow over bare wall, and quicken with the change', () => {
  expect(tickGapMs(0)).toBe(tickGapMs(1));
  for (const change of [2, 5, 20, 100]) expect(tickGapMs(change * 2)).toBeLessThan(tickGapMs(change));
});
