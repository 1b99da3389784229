import { renderClicks } from './clicks';
import { SIGNATURES } from './metre';

const TEMPOS = Array.from({ length: 281 }, (_, index) => 20 + index);
const render = (rhythm) =>
  renderClicks({ bpm: 120, beatsPerBar: 4, clicksPerBeat: 1, accent: true, ...rhythm });

/** Listens as an outsider would: a click is a loud sample after 10 ms without one. */
function clicksIn({ samples, sampleRate }) {
  const clicks = [];
  let lastLoud = -sampleRate;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] < 1000 && samples[index] > -1000) continue;
    if (index - lastLoud > sampleRate / 100) clicks.push({ at: index / sampleRate, level: samples[index] });
    lastLoud = index;
  }
  return clicks;
}

/** Seconds from the first click to a later one, as the sound loops. */
function timeOfClick(sound, count, clicks = clicksIn(sound)) {
  const repeats = Math.floor(count / clicks.length);
  return (
    (repeats * sound.samples.length) / sound.sampleRate + clicks[count % clicks.length].at - clicks[0].at
  );
}

test.each(SIGNATURES)(
  'in $label at every tempo, clicks are within 0.1 ms and half an hour drifts under 10 ms',
  ({ value: beatsPerBar }) => {
    const faults = TEMPOS.flatMap((bpm) => {
      // Between them, the signatures give each tempo every subdivision.
      const clicksPerBeat = 1 + ((bpm + beatsPerBar) % 4);
      const sound = render({ bpm, beatsPerBar, clicksPerBeat });
      const clicks = clicksIn(sound);
      const gap = 60 / bpm / clicksPerBeat;
      const misplaced = Math.max(...clicks.map(({ at }, index) => Math.abs(at - clicks[0].at - index * gap)));
      const drift = Math.abs(timeOfClick(sound, 30 * bpm * clicksPerBeat, clicks) - 1800);
      const isWholeBars = clicks.length % (beatsPerBar * clicksPerBeat) === 0;
      return misplaced < 0.0001 && drift < 0.01 && isWholeBars
        ? []
        : { bpm, clicksPerBeat, misplaced, drift };
    });
    expect(faults).toEqual([]);
  },
);

test.each([
  [20, 600],
  [140, 4200],
])('at %i BPM, %i intervals end at 1800.00 s', (bpm, intervals) => {
  expect(timeOfClick(render({ bpm }), intervals).toFixed(2)).toBe('1800.00');
});

test('the first gap at 120 BPM is 500 ms', () => {
  expect(timeOfClick(render({ bpm: 120 }), 1)).toBeCloseTo(0.5, 3);
});

test('6/8 is accented in threes, and not at all with the accent off', () => {
  const levels = (accent) => clicksIn(render({ beatsPerBar: 6, accent })).map(({ level }) => level);
  const [one, two, three, four, five, six] = levels(true);
  expect(one).toBeGreaterThan(four);
  expect(four).toBeGreaterThan(two);
  expect(new Set([two, three, five, six, ...levels(false)]).size).toBe(1);
});
