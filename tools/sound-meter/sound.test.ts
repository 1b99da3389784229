import { statisticsOf } from '@/lib/meter/display';
import { logOf, toneBlocks } from '@/test/sound';

import { calibrateSound, readDecibels, soundDisplay } from './decibels';
import { createListener } from './listener';

const NOMINAL = soundDisplay(94, false);
const mapped = (blocks, change) => blocks.map((block) => ({ ...block, samples: block.samples.map(change) }));

describe.each([false, true])('with A-weighting %s', (isWeighted) => {
  const statistics = (...parts) => Object.values(statisticsOf(logOf(parts.flat(), isWeighted), NOMINAL, '.'));
  const steady = toneBlocks({ dbfs: -40, seconds: 0.6 });

  test.each([44_100, 48_000])('1 kHz at −20 dBFS reads 74 dB at %d Hz', (sampleRate) => {
    const { latest } = logOf(toneBlocks({ dbfs: -20, seconds: 0.5, sampleRate }), isWeighted);
    expect(NOMINAL.convert(latest)).toBeCloseTo(74, 2);
  });

  test('equal times at 60 and 80 dB average 77.0', () => {
    const [quiet, loud] = [toneBlocks({ dbfs: -34, seconds: 1.3 }), toneBlocks({ dbfs: -14 })];
    expect(statistics(quiet, loud)).toEqual(['60.0 dB', '77.0 dB', '80.0 dB']);
  });

  test.each([
    ['a pop', toneBlocks({ dbfs: -4, hz: 37, seconds: 0.2 })],
    ['zeros', mapped(steady, () => 0)],
    ['zeros and then a pop', [...mapped(steady, () => 0), ...toneBlocks({ dbfs: -4, seconds: 0.2 })]],
    ['a stuck value', mapped(steady, () => 0.25)],
    [
      'a cut in mid-block',
      [...steady, ...mapped([steady[0]], (sample, index) => (index < 900 ? sample : 0))],
    ],
  ])('%s before a steady −40 dBFS leaves all three at 54', (_, before) =>
    expect(statistics(before, steady)).toEqual(Array(3).fill('54.0 dB')),
  );

  test('a steady offset is not sound', () =>
    expect(statistics(mapped(steady, (sample) => sample + 0.05))).toEqual(Array(3).fill('54.0 dB')));

  test('clipping is told from a loud, clean tone', () => {
    const last = (blocks) => blocks.map(createListener(isWeighted)).at(-1);
    const overdriven = mapped(steady, (sample) => Math.max(-1, Math.min(1, sample * 90)));
    expect(last(overdriven).isClipped).toBe(true);
    expect(last(mapped(steady, (sample) => sample * 65)).isClipped).toBe(false);
  });
});

// From IEC 61672-1, table 3.
test.each([
  [100, -19.1],
  [501.187, -3.2],
  [3981.072, 1],
  [7943.282, -1.1],
])('A-weighting at %d Hz is %d dB, also after the sample rate changes', (hz, weight) => {
  const blocks = [16_000, 44_100].flatMap((sampleRate) => toneBlocks({ hz, seconds: 0.4, sampleRate }));
  expect(Math.abs(NOMINAL.convert(logOf(blocks, true).latest) - 64 - weight)).toBeLessThan(0.3);
});

test('levels are clamped to 0–130', () => {
  expect(NOMINAL.convert(1e-12)).toBe(0);
  expect(soundDisplay(140, false).convert(1)).toBe(130);
});

test('calibration finds the level of full scale, and refuses an impossible one', () => {
  expect(calibrateSound(1e-4, 70, '.')).toMatchObject({ corrections: { dbOffset: 110 } });
  expect(calibrateSound(1e-9, 94, '.').kind).toBe('refused');
});

test.each(['65.5', '65.5 dB', '65.5dBA', ' 65.5 dB(A) ', '65.5 decibels'])('"%s" is a known level', (text) =>
  expect(readDecibels(text, '.')).toMatchObject({ value: 65.5 }),
);
