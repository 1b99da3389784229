import { createLive } from './live';

jest.useFakeTimers();

it('shows the first of a burst at once and the last within 100 ms, and then rests', () => {
  const live = createLive(0);
  const shown = [];
  live.subscribe((value) => shown.push(value));
  for (let value = 1; value <= 500; value++) live.publish(value);
  jest.advanceTimersByTime(100);
  expect(shown).toEqual([1, 500]);
  jest.advanceTimersByTime(100);
  expect(jest.getTimerCount()).toBe(0);
});
