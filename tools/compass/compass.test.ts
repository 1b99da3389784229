import { inPhoneFrame } from '@/dev/simulation/pose';
import { steps } from '@/lib/drawing';
import { add, scale } from '@/lib/vector';

import { offsetFrom } from './calibration/offset';
import { watchSweep } from './calibration/sweep';
import { turnTowards } from './course';
import { earthFieldAt, readDeclination } from './declination';

const OWN_FIELD = { x: 58, y: -74, z: 412 };

function sweep(poseAt, gainAt = (_step) => 1) {
  const watch = watchSweep();
  const fields = steps(0, 600, 1).map((step) => {
    const earth = inPhoneFrame(
      { x: 0, y: 20, z: -45 },
      { pitch: 0, roll: 0, stand: 0, turn: 0, ...poseAt(step) },
    );
    return add(scale(earth, gainAt(step)), OWN_FIELD);
  });
  return fields.map(watch).findLast(Boolean)?.outcome ?? null;
}

const tumbling = (step) => ({ heading: step * 3, pitch: step * 7, roll: step * 11 });

test('a figure 8 finds the phone’s own field', () => {
  const magneticBias = { x: expect.closeTo(58), y: expect.closeTo(-74), z: expect.closeTo(412) };
  expect(sweep(tumbling)).toMatchObject({ kind: 'found', corrections: { magneticBias } });
});

test('spinning flat finds nothing, and a changing field is refused', () => {
  expect(
    sweep(
      (step) => ({ heading: step * 5 }),
      (step) => 1 + Math.sin(step * step) / 100,
    ),
  ).toBeNull();
  expect(sweep(tumbling, (step) => 1 + Math.sin(step) / 3).kind).toBe('refused');
});

test('a known heading gives the short offset, but not in a disturbed field', () => {
  const reading = { heading: 359, pointer: 'top', strength: 50, isDisturbed: false };
  expect(offsetFrom(reading, 2).corrections).toEqual({ headingOffsetDeg: 3 });
  expect(offsetFrom({ ...reading, isDisturbed: true }, 2).kind).toBe('refused');
  expect(offsetFrom(null, 2).kind).toBe('refused');
});

test('turns go the short way round', () => {
  expect(turnTowards(10, 350)).toEqual({ side: 'right', degrees: 20 });
  expect(turnTowards(350, 10)).toEqual({ side: 'left', degrees: 20 });
  expect(turnTowards(1, 359)).toBeNull();
});

test('declination matches NOAA’s test values for WMM2025', () => {
  expect(earthFieldAt({ lat: 80, lon: 0 }, 2025).declination).toBeCloseTo(1.28);
  expect(earthFieldAt({ lat: -80, lon: -120 }, 2025).declination).toBeCloseTo(68.78);
});

test.each([
  ['3.5', 3.5],
  ['−3,5', -3.5],
  ['3.5° W', -3.5],
  ['3.5w', -3.5],
  ['West 3 1/2', -3.5],
  ['12 east', 12],
  ['3° 30′ W', -3.5],
])('a declination typed as %s is %d', (text, value) => {
  expect(readDeclination(text, '.')).toMatchObject({ kind: 'value', value: expect.closeTo(value) });
});

test.each(['-3 W', '200', '3 N', 'E 3 W'])('a declination of %s is refused', (text) => {
  expect(readDeclination(text, '.').kind).toBe('problem');
});
