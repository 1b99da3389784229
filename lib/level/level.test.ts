import fc from 'fast-check';

import { UNCALIBRATED } from '@/lib/records/calibration';

import { calibrateLevel, poseProblem, separateBias } from './calibrate';
import { watchForSteady } from './steady';
import { faceOf, isLevel, rawTilt, readTilt } from './tilt';

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const flat = (x, y) => ({ x: sin(x), y: sin(y), z: Math.sqrt(1 - sin(x) ** 2 - sin(y) ** 2) });
/** Upright, then turned anticlockwise. */
const turned = (degrees) => ({ x: sin(degrees), y: sin(90 - degrees), z: 0 });
const read = (up, corrections = UNCALIBRATED, zero = null) => readTilt(up, faceOf(up), corrections, zero);
const calibrated = (positions, before = UNCALIBRATED) => ({
  ...before,
  ...calibrateLevel(positions, before, '.').corrections,
});

describe('tilt', () => {
  it('reads 0.0872 g sideways as 5.0° with the right edge high', () => {
    expect(read({ x: 0.0872, y: 0, z: 0.9962 })).toMatchObject({
      face: 'back',
      x: expect.closeTo(5, 2),
      y: 0,
    });
  });

  it.each([
    [2, 'bottom'],
    [92, 'left'],
    [182, 'top'],
    [272, 'right'],
  ])('turned %d° it stands on its %s edge, with the viewer’s right 2° high', (degrees, face) => {
    expect(read(turned(degrees))).toMatchObject({ face, x: expect.closeTo(2, 6) });
  });

  it('keeps its face a little past 45°, from either side', () => {
    expect([faceOf(turned(48), 'bottom'), faceOf(turned(42), 'left'), faceOf(turned(52), 'bottom')]).toEqual([
      'bottom',
      'left',
      'left',
    ]);
    expect([faceOf(flat(0, 48), 'back'), faceOf(flat(0, 42), 'bottom')]).toEqual(['back', 'bottom']);
  });

  it('is level exactly when the figure shown is 0.5 or less', () => {
    expect([0.5, -0.54, 0.56].map(isLevel)).toEqual([true, true, false]);
  });

  it('measures from a zero right round to another edge, but not once laid flat', () => {
    const zero = rawTilt(turned(30), 'bottom');
    expect(read(turned(100), UNCALIBRATED, zero)).toMatchObject({
      x: expect.closeTo(70, 6),
      isRelative: true,
    });
    expect(read(flat(1, 0), UNCALIBRATED, zero)).toMatchObject({
      x: expect.closeTo(1, 6),
      isRelative: false,
    });
  });

  it('is finite for any acceleration, even in free fall', () => {
    const g = fc.oneof(fc.constant(0), fc.double({ min: -8, max: 8, noNaN: true }));
    fc.assert(fc.property(fc.record({ x: g, y: g, z: g }), (up) => Number.isFinite(read(up).x + read(up).y)));
  });
});

describe('calibration', () => {
  it('takes a camera bump out of the flat reading and leaves the edges alone', () => {
    const corrections = calibrated([flat(0, 1.2)]);
    expect(read(flat(0, 1.2), corrections).y).toBeCloseTo(0, 9);
    expect(read(turned(90), corrections).x).toBeCloseTo(0, 9);
  });

  it('keeps an offset for each edge', () => {
    const corrections = calibrated([turned(91)], calibrated([turned(-0.6)]));
    expect([91, -0.6, 181].map((degrees) => read(turned(degrees), corrections).x)).toEqual(
      [0, 0, 1].map((x) => expect.closeTo(x, 9)),
    );
  });

  it('splits +1.0° and −0.4° into a bias of 0.3° and a slope of 0.7°', () => {
    const { bias, slopeDeg } = separateBias([flat(1, 0), flat(-0.4, 0)]);
    expect(bias.x).toBeCloseTo(0.3, 9);
    expect(slopeDeg).toBeCloseTo(0.7, 9);
  });

  it('does not compound when it is done twice', () => {
    expect(calibrated([flat(2, 0)], calibrated([flat(2, 0)])).offsetX).toBeCloseTo(2, 9);
  });

  it('refuses a wrong pose', () => {
    expect(poseProblem({ x: 0, y: 0, z: -1 })).toMatch(/face down/);
    expect(poseProblem(flat(0, 30))).toMatch(/too far/);
    expect(poseProblem(flat(0, 60))).toMatch(/too far/);
    expect(poseProblem(turned(90), turned(0))).toMatch(/on its bottom edge for both/);
    expect(poseProblem(flat(3, -2), flat(1, 1))).toBeNull();
  });
});

describe('a steady second', () => {
  function outcome(upAt, hertz = 50) {
    const watch = watchForSteady();
    for (let index = 0; ; index++) {
      const result = watch({ ...upAt(index / hertz, index), t: 900 + index / hertz });
      if (result.kind !== 'waiting') return result;
    }
  }

  it.each([5, 50])('averages noise away at %d Hz, once the tap has died down', (hertz) => {
    const noisy = (t, index) => ({ x: 0.02 + (t < 0.5 ? 0.2 : 0.002) * (-1) ** index, y: 0, z: 1 });
    expect(outcome(noisy, hertz).up.x).toBeCloseTo(0.02, 3);
  });

  it.each([
    ['shaking', (t) => flat(8 * Math.sin(t * 20), 0)],
    ['creeping a degree a second', (t) => flat(t, 0)],
    ['reporting nothing but zeros', () => ({ x: 0, y: 0, z: 0 })],
  ])('refuses a phone that is %s', (_, upAt) => {
    expect(outcome(upAt).kind).toBe('moving');
  });
});
