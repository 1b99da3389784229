import { inPhoneFrame, turnRate, UP } from './pose';

const FLAT = { heading: 0, pitch: 0, roll: 0, stand: 0, turn: 0 };
const NORTH = { x: 0, y: 1, z: 0 };
const near = (x, y, z) => ({ x: expect.closeTo(x, 4), y: expect.closeTo(y, 4), z: expect.closeTo(z, 4) });

test.each([
  ['flat', {}, near(0, 0, 1)],
  ['flat with its right side 30° up', { roll: 30 }, near(0.5, 0, Math.sqrt(3) / 2)],
  ['flat with its top 30° up', { pitch: 30, heading: 200 }, near(0, 0.5, Math.sqrt(3) / 2)],
  ['on its bottom edge', { stand: 90 }, near(0, 1, 0)],
  ['on its bottom edge, on a 30° slope', { stand: 90, roll: 30 }, near(0.5, Math.sqrt(3) / 2, 0)],
  ['on its top edge', { stand: 90, turn: 180 }, near(0, -1, 0)],
  ['on its left edge', { stand: 90, turn: 90 }, near(1, 0, 0)],
  ['on its right edge', { stand: 90, turn: -90 }, near(-1, 0, 0)],
])('finds which way is up for a phone %s', (_, pose, up) => {
  expect(inPhoneFrame(UP, { ...FLAT, ...pose })).toEqual(up);
});

test('north is on the left of a phone that points east', () => {
  expect(inPhoneFrame(NORTH, { ...FLAT, heading: 90 })).toEqual(near(-1, 0, 0));
});

test.each([
  ['turning clockwise', { heading: 0.18 }, near(0, 0, -Math.PI)],
  ['raising the top', { pitch: 0.18 }, near(Math.PI, 0, 0)],
  ['raising the right side', { roll: 0.18 }, near(0, -Math.PI, 0)],
])('the gyroscope is right-handed when %s at 180° a second', (_, move, rate) => {
  expect(turnRate(FLAT, { ...FLAT, ...move }, 0.001)).toEqual(rate);
});
