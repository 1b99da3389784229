import { UNCALIBRATED } from '@/lib/records/calibration';

import { calibrateByCard, calibratedScale, calibrateRuler, mmPerPointOn } from './scale';
import { lengthIn, ticksOf } from './units';

const NOMINAL = { pointsPerInch: 160, isExact: false, width: 400 };
const exactScreen = (ppi, pixelsPerPoint) => ({
  pointsPerInch: ppi / pixelsPerPoint,
  isExact: true,
  width: 1440 / pixelsPerPoint,
});
const calibrate = (known, read, { unit = 'mm', screen = NOMINAL, current = UNCALIBRATED } = {}) =>
  calibrateRuler({ known, read, unit }, screen, current, '.');

test('100 mm is 2012.9 pixels at density 560 and a true 511.277 ppi', () => {
  const mmPerPoint = mmPerPointOn(exactScreen(511.277, 560 / 160), UNCALIBRATED);
  expect((100 / mmPerPoint) * 3.5).toBeCloseTo(2012.9, 1);
});

describe('calibration', () => {
  test('reaches a true 10 cm that reads 7.9', () => {
    const { corrections, message } = calibrate(100, 79);
    expect(corrections.scale).toBeCloseTo(1.2658, 4);
    expect(message).toBe('Readings will be 26.6% longer.');
  });

  test.each([
    ['centimetres as millimetres', 10, 100, 'mm', 'millimetres'],
    ['centimetres as inches', 5.08, 2, 'in', 'inches'],
    ['markers that touch', 50, 0, 'mm', '0 mm apart'],
  ])('refuses %s', (_, known, read, unit, words) => {
    expect(calibrate(known, read, { unit })).toEqual({
      kind: 'refused',
      message: expect.stringContaining(words),
    });
  });

  test('builds on the one before', () => {
    const current = calibrate(100, 80).corrections;
    expect(calibrate(50, 50, { current }).corrections.scale).toBeCloseTo(1.25, 9);
  });

  test.each([
    ['display size, at a nominal density', NOMINAL, { ...NOMINAL, width: 320 }],
    ['display size, at an exact density', exactScreen(511, 3.5), exactScreen(511, 4)],
    ['density, from nominal to exact', NOMINAL, exactScreen(511, 3.6)],
    ['density, from exact to nominal', exactScreen(511, 3.6), NOMINAL],
    ['both', exactScreen(511, 3.6), { ...NOMINAL, width: 320 }],
  ])('keeps the glass the same width after a change of %s', (_, before, after) => {
    const glassMm = (screen, corrections) => screen.width * mmPerPointOn(screen, corrections);
    const first = calibrate(55, 50, { screen: before }).corrections;
    const confirmed = calibrate(50, 50, { screen: after, current: first }).corrections;
    expect(glassMm(after, first)).toBeCloseTo(glassMm(before, first), 9);
    expect(glassMm(after, confirmed)).toBeCloseTo(glassMm(before, first), 9);
  });

  test('is not applied to the other screen of a folding phone', () => {
    const { corrections } = calibrate(55, 50);
    const unfolded = { ...NOMINAL, width: 840 };
    expect(calibratedScale(unfolded, corrections)).toBeNull();
    expect(mmPerPointOn(unfolded, corrections)).toBeCloseTo(25.4 / 160, 9);
  });

  test.each([
    ['short', 53.98],
    ['long', 85.6],
  ])('knows a bank card’s %s edge, even after a bad calibration', (edge, mm) => {
    for (const wrongScale of [1, 0.6, 1.6]) {
      const current = calibrate(wrongScale * 50, 50).corrections;
      const { corrections, message } = calibrateByCard((mm / 1.1) * wrongScale, NOMINAL, current, '.');
      expect(corrections.scale).toBeCloseTo(1.1, 9);
      expect(message).toContain(`${edge} edge`);
    }
  });
});

test('every millimetre and sixteenth has one tick, in its own grade', () => {
  expect(ticksOf('cm', 11.5)).toEqual([[0, 10], [5], [1, 2, 3, 4, 6, 7, 8, 9, 11]]);
  const sixteenths = ticksOf('in', 25.4).map((ticks) => ticks.map((mm) => Math.round(mm / 1.5875)));
  expect(sixteenths).toEqual([[0, 16], [8], [4, 12], [2, 6, 10, 14], [1, 3, 5, 7, 9, 11, 13, 15]]);
});

test.each([
  ['cm', 85.6, ',', { value: 8.56, figure: '8,56', aside: '85,6 mm' }],
  ['in', 85.6, '.', { value: 3.37, figure: '3 3/8', aside: '3.37 in' }],
  ['in', 50.7, '.', { value: 2, figure: '2', aside: '2.00 in' }],
])('reads in %s a length of %d mm', (unit, mm, mark, expected) => {
  expect(lengthIn(unit, mm, mark)).toEqual(expected);
});
