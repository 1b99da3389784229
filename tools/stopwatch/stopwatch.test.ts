import fc from 'fast-check';

import { stopwatchChecker } from '@/lib/records/time';

import { lapsOf, readingOf } from './laps';
import { afterSetBack, elapsedAt, lapped, paused, started } from './timing';

const START = Date.UTC(2026, 5, 1);
const running = started(stopwatchChecker.empty, START);

function afterLaps(lengths) {
  let now = START;
  return lengths.reduce((watch, length) => lapped(watch, (now += length)), running);
}

test('laps of 1 to 12 s stay as they were, and total 78 s', () => {
  const lengths = Array.from({ length: 12 }, (_, index) => (index + 1) * 1000);
  const laps = lapsOf(afterLaps(lengths).laps);
  expect(laps.map(({ lapMs }) => lapMs)).toEqual(lengths);
  expect(laps.filter(({ rank }) => rank)).toMatchObject([
    { number: 1, rank: 'Fastest' },
    { number: 12, rank: 'Slowest', totalMs: 78_000 },
  ]);
});

test('rounding laps to hundredths never adds up to a hundredth', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100_000), { minLength: 1, maxLength: 200, size: 'max' }), (lengths) => {
      const exact = lengths.reduce((a, b) => a + b);
      expect(lapsOf(afterLaps(lengths).laps).at(-1).totalMs).toBe(exact - (exact % 10));
    }),
  );
});

test('equal laps are not ranked', () => {
  expect(lapsOf([500, 500]).map(({ rank }) => rank)).toEqual([null, null]);
});

test('a pause is not counted', () => {
  expect(elapsedAt(started(paused(running, START + 1234), START + 60_000), START + 61_000)).toBe(2234);
});

test('a clock that is set back loses nothing', () => {
  const setTo = START - 3_600_000;
  expect(elapsedAt(afterSetBack(running, START + 5000, setTo), setTo + 1000)).toBe(6000);
});

test('the saved reading holds every lap and what followed', () => {
  expect(readingOf(afterLaps([31_250, 28_500]), START + 61_009, ',')).toEqual({
    headline: '01:01,00',
    value: 61,
    unit: 's',
    details: [
      { label: 'Lap 1 (slowest)', value: '00:31,25 · total 00:31,25' },
      { label: 'Lap 2 (fastest)', value: '00:28,50 · total 00:59,75' },
      { label: 'After the last lap', value: '00:01,25' },
    ],
  });
});
