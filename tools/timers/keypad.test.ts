import { secondsOf, withKey } from './keypad';

test.each([
  ['1 3 0', 90],
  ['9 0', 90],
  ['00 0 5 00', 300],
  ['9 9 00 00', 99 * 3600],
  ['1 2 3 4 5 6 7', 12 * 3600 + 34 * 60 + 56],
])('keys %s make %i seconds', (keys, seconds) => {
  expect(secondsOf(keys.split(' ').reduce(withKey, ''))).toBe(seconds);
});
