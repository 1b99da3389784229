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

test('a half turn in half a second does not pass for metal', () => {
  let field = null;
  for (let step = 0; step <= 25; step++) {
    const angle = (Math.PI * step) / 25;
    ({ field } = followField(field, {
      x: 50 * Math.cos(angle),
      y: 50 * Math.sin(angle),
      z: 0,
      t: step / 50,
    }));
    expect(changeFrom(50, field)).toBeCloseTo(0, 6);
  }
});

test('ticks are slow over bare wall, and quicken with the change', () => {
  expect(tickGapMs(0)).toBe(tickGapMs(1));
  for (const change of [2, 5, 20, 100]) expect(tickGapMs(change * 2)).toBeLessThan(tickGapMs(change));
});
