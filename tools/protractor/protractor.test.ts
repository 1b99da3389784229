import fc from 'fast-check';

import { angleOn, dragArm, dragVertex, handleOf, nudgeArm, wedgeOf } from './geometry';
import { readAngle } from './reading';

const BOARD = { width: 328, height: 240, reach: 164 };
const within = (min, max) => fc.double({ min, max, noNaN: true });
const figures = fc.record({ a: within(0, 360), b: within(0, 360), x: within(-1, 1), y: within(-1, 1) });

test.each([
  [90, 30, { start: 30, sweep: 60 }],
  [350, 10, { start: 350, sweep: 20 }],
  [10, 200, { start: 200, sweep: 170 }],
  [45, 45, { start: 45, sweep: 0 }],
])('arms at %d° and %d° enclose the smaller angle', (a, b, wedge) => {
  expect(wedgeOf({ a, b })).toEqual(wedge);
});

test.each([
  [90, 'screen', '90.0°', '45.0°'],
  [120, 'screen', '60.0°', '30.0°'],
  [135, 'camera', '45.0°', '22.5°'],
  [45, 'tilt', '135.0°', '22.5°'],
])('%d° by %s has the supplement %s and the saw setting %s', (degrees, mode, supplement, mitre) => {
  expect(readAngle(degrees, mode, '.')).toMatchObject({ supplement, mitre });
});

test('a handle never leaves the picture, and taking hold of it turns nothing', () => {
  fc.assert(
    fc.property(figures, fc.constantFrom('a', 'b'), (figure, arm) => {
      const { x, y } = handleOf(figure, arm, BOARD);
      expect(Math.abs(x) + 22).toBeLessThan(BOARD.width / 2 + 1e-6);
      expect(Math.abs(y) + 22).toBeLessThan(BOARD.height / 2 + 1e-6);
      const held = dragArm(figure, arm, { x: 0, y: 0 }, BOARD)[arm];
      expect(wedgeOf({ a: figure[arm], b: held }).sweep).toBeCloseTo(0, 6);
    }),
  );
});

test.each(['a', 'b'])('nudging arm %s opens and closes the angle, up to its limits', (arm) => {
  const after = (steps) => wedgeOf(nudgeArm(arm)({ a: 20, b: 320 }, steps)).sweep;
  expect([10, -10, 5000, -5000].map(after)).toEqual([61, 59, 180, 0]);
});

test('the vertex stops short of the edges', () => {
  expect(dragVertex({ x: 0, y: 0 }, { x: 900, y: -900 }, BOARD)).toEqual({ x: 1, y: -1 });
});

test('the vertex is found on a picture that the board crops', () => {
  // The vertex is 66 points from the left and bottom of a 300-point square, which shows half of each picture.
  const [figure, square] = [
    { a: 90, b: 30, x: -1, y: 1 },
    { width: 300, height: 300 },
  ];
  const at = (x, y) => ({ x: expect.closeTo(x, 9), y: expect.closeTo(y, 9), arms: [90, 30] });
  expect(angleOn({ width: 1000, height: 2000 }, figure, square)).toEqual(at(66 / 300, (150 + 234) / 600));
  expect(angleOn({ width: 2000, height: 1000 }, figure, square)).toEqual(at((150 + 66) / 600, 234 / 300));
});
