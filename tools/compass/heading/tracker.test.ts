import { inPhoneFrame, turnRate, UP } from '@/dev/simulation/pose';
import { wrap180 } from '@/lib/angles';
import { steps } from '@/lib/drawing';
import { add, ZERO_VECTOR } from '@/lib/vector';

import { earthFieldAt } from '../declination';
import { trackHeading } from './tracker';

const EARTH = { x: 0, y: 20, z: -45 };
const ALL = ['accelerometer', 'gyroscope', 'magnetometer'];
const NO_GYROSCOPE = ['accelerometer', 'magnetometer'];

function record(
  poseAt,
  { from = 0, to = 1, hz = 50, sensors = ALL, bias = ZERO_VECTOR, field = EARTH } = {},
) {
  const pose = (t) => ({ heading: 0, pitch: 0, roll: 0, stand: 0, turn: 0, ...poseAt(t) });
  return steps(from, to, 1 / hz).flatMap((t) => {
    const sensed = {
      accelerometer: inPhoneFrame(UP, pose(t)),
      gyroscope: add(turnRate(pose(t - 0.001), pose(t + 0.001), 0.002), bias),
      magnetometer: inPhoneFrame(field, pose(t)),
    };
    return sensors.map((sensor) => [sensor, { ...sensed[sensor], t }]);
  });
}

function readWith(tracker, ...recordings) {
  let shown = null;
  for (const [sensor, sample] of recordings.flat()) if (tracker.take(sensor, sample)) shown = tracker.read();
  return shown;
}

const read = (...recordings) => readWith(trackHeading(), ...recordings);
const miss = ({ heading }, truth) => Math.abs(wrap180(heading - truth));
const facing = (heading) => () => ({ heading });
const wandering = (t) => ({ heading: 30 * t, pitch: 20 * Math.sin(t), roll: 15 * Math.cos(2 * t) });

test.each([
  [{ heading: 90 }, 'top'],
  [{ heading: 200, pitch: 59, roll: -40 }, 'top'],
  [{ heading: 315, pitch: -45, roll: 170 }, 'top'],
  [{ heading: 47, pitch: 72 }, 'camera'],
  [{ heading: 47, pitch: 90 }, 'camera'],
  [{ heading: 47, pitch: 115 }, 'camera'],
  [{ heading: 47, pitch: 135 }, 'camera'],
  [{ heading: 47, pitch: 170 }, 'camera'],
  [{ heading: 47, pitch: 2, roll: 180 }, 'top'],
])('reads %j whatever the tilt', (pose, pointer) => {
  for (const sensors of [ALL, NO_GYROSCOPE]) {
    const reading = read(record(() => pose, { sensors, to: 2 }));
    expect(reading).toMatchObject({ heading: expect.closeTo(pose.heading, 1), pointer });
  }
});

test('hands over from the top edge to the camera without a jump', () => {
  const readings = steps(55, 90, 0.25).map((pitch) => read(record(() => ({ pitch, roll: 30 }), { to: 0 })));
  const jumps = readings.slice(1).map((reading, index) => miss(reading, readings[index].heading));
  expect(miss(readings.at(-1), readings[0].heading)).toBeCloseTo(30);
  expect(Math.max(...jumps)).toBeLessThan(2.5);
});

test.each([-35, 0, 35])('the camera keeps its bearing up a mast, leaning %i° to one side', (turn) => {
  for (const aboveHorizon of steps(16, 84, 2)) {
    const reading = read(record(() => ({ heading: 47, stand: 90 + aboveHorizon, turn }), { to: 0 }));
    expect(reading).toMatchObject({ heading: expect.closeTo(47), pointer: 'camera' });
  }
});

test.each([60, 90, 150])('on its side and stood at %i°, the level top edge points', (stand) => {
  const reading = read(record(() => ({ heading: 137, stand, turn: 90 }), { to: 0 }));
  expect(reading).toMatchObject({ heading: expect.closeTo(47), pointer: 'top' });
});

describe.each([10, 50, 100])('at %i Hz with a gyroscope bias of 0.1 rad/s', (hz) => {
  test.each(['x', 'y', 'z'])('about %s it is right within a second, and stays so', (axis) => {
    const bias = { ...ZERO_VECTOR, [axis]: 0.1 };
    for (const to of [0.5, 0.9, 1, 1.2, 2, 6])
      expect(miss(read(record(facing(123), { hz, bias, to })), 123)).toBeLessThan(2);
    expect(miss(read(record(wandering, { hz, bias, to: 10 })), 300)).toBeLessThan(3);
  });
});

test('bursts in any order of sensors read the same', () => {
  const bursts = [...ALL].reverse().map((sensor) => record(wandering, { to: 4, sensors: [sensor] }));
  expect(read(...bursts)).toEqual(read(record(wandering, { to: 4 })));
  expect(miss(read(...bursts), 120)).toBeLessThan(0.5);
});

test('without gyroscope samples it low-passes the field with an alpha of 0.15', () => {
  const sensors = NO_GYROSCOPE;
  const turned = read(record(facing(0), { sensors }), record(facing(90), { sensors, from: 1.02, to: 1.02 }));
  expect(turned.heading).toBeCloseTo((Math.atan2(0.15, 0.85) * 180) / Math.PI);
  expect(
    read(record(facing(0), { to: 2 }), record(facing(90), { sensors, from: 2.02, to: 4 })).heading,
  ).toBeCloseTo(90);
});

test('holds its heading past a magnet, and warns of it', () => {
  const near = record(wandering, { from: 5.02, to: 8, field: add(EARTH, { x: 60, y: 0, z: 0 }) });
  const reading = read(record(wandering, { to: 5 }), near);
  expect(miss(reading, 240)).toBeLessThan(1);
  expect(reading.isDisturbed).toBe(true);
});

test('steel that slowly bends the field by 45° is not taken for gyroscope bias', () => {
  const passing = steps(0, 12, 0.02).flatMap((t) =>
    record(wandering, { from: t, to: t, field: { ...EARTH, x: -20 * Math.exp(-(((t - 6) / 2) ** 2)) } }),
  );
  for (const until of steps(5, 12, 1))
    expect(miss(read(passing.filter(([, { t }]) => t <= until)), 30 * until)).toBeLessThan(45 / 2);
});

test.each([
  ['a turn that the gyroscope missed', 3.02],
  ['a spell in the background', 60],
  ['a restart of the clock', 0],
])('recovers from %s', (_, from) => {
  const reading = read(record(facing(10), { to: 3 }), record(facing(250), { from, to: from + 2 }));
  expect(miss(reading, 250)).toBeLessThan(0.5);
});

test.each([
  [24, true],
  [25, false],
  [65, false],
  [66, true],
])('%i µT is disturbed: %s', (y, isDisturbed) => {
  expect(read(record(facing(0), { field: { x: 0, y, z: 0 } }))).toMatchObject({ isDisturbed });
});

test('São Paulo’s weak field is natural once that place is set, and is held past steel', () => {
  const field = { x: 0, y: 17.5, z: 14.6 };
  const open = record(wandering, { to: 5, field });
  const near = record(wandering, { from: 5.02, to: 8, field: add(field, { x: 30, y: 0, z: 0 }) });
  const at = (place) => trackHeading(ZERO_VECTOR, earthFieldAt(place, 2027).natural);
  const saoPaulo = { lat: -23.6, lon: -46.6 };
  expect(readWith(at({ lat: 51.5, lon: -0.1 }), open).isDisturbed).toBe(true);
  expect(readWith(at(saoPaulo), open).isDisturbed).toBe(false);
  expect(miss(readWith(at(saoPaulo), open, near), 240)).toBeLessThan(1);
});

test('a field of zeros, of NaN or straight down gives no heading', () => {
  expect(read(record(facing(0), { field: ZERO_VECTOR }))).toBeNull();
  expect(read(record(facing(NaN)))).toBeNull();
  expect(read(record(facing(0), { to: 2, field: { x: 0, y: 0, z: -50 } })).heading).toBeNull();
});
