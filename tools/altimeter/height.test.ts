import { NO_SIGNAL } from '@/lib/geo/signal';

import { pressureAltitudeM } from './atmosphere';
import { mainHeight, smoothPressure, zeroAt } from './height';
import { seaLevelFor } from './setting';

const HOUR = 3_600_000;
const NOTHING = { air: null, signal: NO_SIGNAL, seaLevel: null, zero: null };
const gpsAt = (altitudeM, staleMs = null) => ({ fix: { altitudeM, at: 0 }, staleMs });
const shown = (sensed) => mainHeight({ ...NOTHING, ...sensed }, 'metric');
const typed = (value) => ({ kind: 'value', value });

test.each([
  [1013.25, 0],
  [898.746, 1000],
  [226.321, 11_000],
  [54.7489, 20_000],
])('%d hPa is %d m in the standard atmosphere', (hPa, metres) => {
  expect(pressureAltitudeM(hPa)).toBeCloseTo(metres, 0);
});

test('leads with pressure that was set lately, then GPS, then any pressure', () => {
  const air = { hPa: 898.746, at: 20 * HOUR };
  const setAt = (hours) => ({ hPa: 1013.25, at: hours * HOUR });
  expect(shown({ air, signal: gpsAt(950), seaLevel: setAt(19) }).metres).toBeCloseTo(1000, 0);
  expect(shown({ air, signal: gpsAt(950), seaLevel: setAt(1) }).metres).toBe(950);
  expect(shown({ air, signal: gpsAt(0) }).metres).toBe(0);
  expect(shown({ air, signal: gpsAt(950, HOUR) }).metres).toBeCloseTo(1000, 0);
  expect(shown({ signal: gpsAt(null) }).metres).toBeNull();
});

test('measures a difference only with the sensor that was zeroed', () => {
  const zero = zeroAt({ ...NOTHING, signal: gpsAt(100) });
  const air = { hPa: 900, at: 0 };
  expect(shown({ zero, air, signal: gpsAt(88) }).metres).toBe(-12);
  expect(shown({ zero, air })).toMatchObject({ metres: null, basis: 'Waiting for GPS' });
  expect(zeroAt(NOTHING)).toBeNull();
});

test('takes a setting in any of its units, and refuses one that no weather explains', () => {
  expect(seaLevelFor(typed(3280.84), 'ft', 898.746)).toBeCloseTo(1013.25, 1);
  expect(seaLevelFor(typed(29.921), 'inHg', 900)).toBeCloseTo(1013.25, 1);
  expect(seaLevelFor(typed(29.92), 'hPa', 900)).toMatch(/unit/);
  expect(seaLevelFor(typed(9000), 'm', 1000)).toMatch(/does not fit/);
});

test('calms noise, but follows a real change at once', () => {
  expect(smoothPressure({ hPa: 1000, t: 0 }, { hPa: 1000.1, t: 0.2 }).hPa).toBeLessThan(1000.03);
  expect(smoothPressure({ hPa: 1000, t: 0 }, { hPa: 999, t: 0.2 }).hPa).toBe(999);
});
