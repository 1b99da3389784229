import { formatLevel } from '@/lib/meter/display';
import { wordsFor } from '@/lib/meter/scale';

import { exposuresOf } from './exposures';
import { calibrateLight, lightDisplay, luxFrom, VERDICTS } from './lux';

// At ISO 100, an exposure value of 0 is 2.5 lx, and each step doubles it.
test.each([
  [{ fNumber: 1, seconds: 1, iso: 100 }, 2.5],
  [{ fNumber: 16, seconds: 1 / 128, iso: 100 }, 81_920],
  [{ fNumber: 2, seconds: 1 / 32, iso: 400 }, 80],
])('an exposure of %j is %d lx', (exposure, lux) => expect(luxFrom(exposure)).toBeCloseTo(lux));

test.each([
  [1076.39, 'fc', 1, '100 fc'],
  [99.96, 'lx', 1, '100 lx'],
  [0, 'lx', 1, '0,0 lx'],
  [200, 'lx', 1.5, '300 lx'],
] as const)('%d lx in %s, corrected by %d, prints as %s', (lux, unit, correction, text) =>
  expect(formatLevel(lightDisplay(unit, correction), lux, ',')).toBe(text),
);

test('300 lx is enough to read by', () => {
  expect(wordsFor(VERDICTS, 300)).toBe('Enough to read by');
  expect(wordsFor(VERDICTS, 299)).not.toBe('Enough to read by');
});

test('calibration finds the ratio, and refuses a covered sensor', () => {
  expect(calibrateLight(200, 500, '.')).toMatchObject({ corrections: { scale: 2.5 } });
  expect(calibrateLight(0, 500, '.').kind).toBe('refused');
  expect(calibrateLight(5000, 5, '.').kind).toBe('refused');
});

test('metering outlives a failed frame, and drops the one under way when it stops', async () => {
  jest.useFakeTimers();
  const exposure = { fNumber: 2, seconds: 0.01, iso: 100 };
  const meter = jest
    .fn(() => new Promise((resolve) => setTimeout(resolve, 60_000, exposure)))
    .mockRejectedValueOnce(new Error('busy'))
    .mockResolvedValueOnce(exposure);
  const onSample = jest.fn();
  const stop = exposuresOf({ meter } as never).listen(onSample);
  await jest.advanceTimersByTimeAsync(10_000);
  stop();
  await jest.advanceTimersByTimeAsync(120_000);
  jest.useRealTimers();
  expect(onSample.mock.calls).toEqual([[null], [exposure]]);
  expect(meter).toHaveBeenCalledTimes(3);
});
