import { markingOf, tappedTempo, withTap } from './tempo';

test.each([
  ['one tap', [0], null],
  ['uneven taps', [0, 520, 990, 1510, 2000], 120],
  ['the slowest tempo', [0, 3000, 6000], 20],
  ['taps too fast to play', [0, 100, 200], 300],
  ['a fresh start after a rest', [0, 500, 9000, 10_000], 60],
  ['a missed tap', [0, 500, 1000, 2000, 2500], 120],
])('tap tempo from %s', (_, times, bpm) => {
  expect(tappedTempo(times.reduce(withTap, []))).toBe(bpm);
});

test('names the tempo', () => {
  expect([20, 50, 90, 120, 300].map(markingOf)).toEqual([
    'Grave',
    'Largo',
    'Andante',
    'Allegro',
    'Prestissimo',
  ]);
});
