import { formatCountdown, formatDuration, formatElapsed } from './digits';
import { statusOf } from './status';
import {
  endOf,
  finished,
  fractionLeft,
  newTimer,
  paused,
  remainingMs,
  restarted,
  resumed,
  stateAt,
  withExtraMinute,
  withTimer,
} from './timer';

const NOON = new Date(2026, 5, 1, 12).getTime();
const running = (seconds, id = 'tea') => restarted(newTimer(id, seconds), NOON);

test('what is left follows from the end alone', () => {
  const tea = running(180);
  expect([remainingMs(tea, NOON + 45_000), fractionLeft(tea, NOON + 45_000)]).toEqual([135_000, 0.75]);
  expect([stateAt(tea, NOON + 179_999), stateAt(tea, NOON + 180_000)]).toEqual(['running', 'done']);
});

test('a pause moves the end by exactly its length', () => {
  expect(endOf(resumed(paused(running(60), NOON + 10_123), NOON + 50_123))).toBe(NOON + 100_000);
});

test('an extra minute lengthens this run only, and starts a finished timer again', () => {
  const longer = withExtraMinute(running(60), NOON + 30_000);
  expect([endOf(longer), endOf(restarted(longer, NOON))]).toEqual([NOON + 120_000, NOON + 60_000]);
  expect(withExtraMinute(paused(running(60), NOON), NOON)).toMatchObject({
    state: 'paused',
    remainingSec: 120,
  });
  expect(endOf(withExtraMinute(finished(running(60)), NOON + 90_000))).toBe(NOON + 150_000);
});

test('a new timer replaces a finished one like it, and never a running one', () => {
  const all = [finished(running(60, 'old')), running(60, 'busy'), finished(running(90, 'other'))];
  expect(withTimer(all, running(60, 'new')).map(({ id }) => id)).toEqual(['new', 'busy', 'other']);
});

test('the status names the day unless that is today', () => {
  expect(statusOf(running(600), NOON, true)).toBe('Ends at 12:10');
  expect(statusOf(running(600), NOON + 900_000, true)).toBe('Done at 12:10');
  expect(statusOf(running(13 * 3600), NOON, false)).toBe('Ends tomorrow at 1:00 am');
  expect(statusOf(running(600), NOON + 86_400_000, true)).toBe('Done yesterday at 12:10');
  expect(statusOf(running(99 * 3600), NOON, true)).toMatch(/^Ends Fri 5 Jun.* at 15:00$/);
});

test('a countdown rounds up and a stopwatch rounds down', () => {
  expect([0, 1, 59_001, 3_599_001].map(formatCountdown)).toEqual(['00:00', '00:01', '01:00', '1:00:00']);
  expect([formatElapsed(59_999, '.'), formatElapsed(90_061_070, ',')]).toEqual(['00:59.99', '25:01:01,07']);
  expect([45, 3600, 5405].map(formatDuration)).toEqual(['45 s', '1 h', '1 h 30 min 5 s']);
});
