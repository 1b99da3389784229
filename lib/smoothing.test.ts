import { smooth } from './smoothing';

function afterStep(seconds, hertz) {
  let state = { x: 0, y: 0, z: 0, t: 0 };
  for (let index = 1; index <= seconds * hertz; index++)
    state = smooth(state, { x: 1, y: 0, z: 0, t: index / hertz });
  return state.x;
}

it('has an alpha of 0.15 at 50 Hz', () => {
  expect(afterStep(0.02, 50)).toBeCloseTo(0.15, 9);
});

it.each([5, 50, 100])('settles just as soon at %d Hz', (hertz) => {
  expect(afterStep(0.4, hertz)).toBeCloseTo(1 - 0.85 ** 20, 9);
});

it('starts afresh when the sensor’s clock does', () => {
  const sample = { x: 1, y: 2, z: 3, t: 0 };
  expect(smooth({ x: 0, y: 0, z: 0, t: 50 }, sample)).toEqual(sample);
});
