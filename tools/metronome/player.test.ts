import { createStore } from 'zustand/vanilla';

import { createRecordingSpeaker } from '@/dev/phone/speaker';
import { createPhoneStore } from '@/dev/phone/state';

import { LEAD_IN_SEC } from './clicks';
import { playRhythm } from './player';

const LEAD_IN_MS = LEAD_IN_SEC * 1000;

function play(bpm, output?) {
  const speaker = createRecordingSpeaker(createPhoneStore({ scripted: true }, {}), output);
  const settings = createStore(() => ({ bpm, beatsPerBar: 4, clicksPerBeat: 1, accent: true }));
  const beats = [];
  const onBeat = (beat) => beats.push({ beat, at: performance.now() - LEAD_IN_MS });
  return { speaker, settings, beats, stop: playRhythm(speaker, settings, { onBeat, onHalt: () => {} }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('from 20 to 120 BPM just after a click, the next comes within half a second', () => {
  const { speaker, settings } = play(20);
  jest.advanceTimersByTime(50);
  settings.setState({ bpm: 120 });
  jest.advanceTimersByTime(1000);
  expect(speaker.played()[1].at + LEAD_IN_MS - 50).toBeLessThan(500);
});

test('a dragged slider loads one new sound, and a stop leaves nothing behind', () => {
  const { speaker, settings, stop } = play(60);
  for (let bpm = 61; bpm <= 100; bpm++) {
    settings.setState({ bpm });
    jest.advanceTimersByTime(16);
  }
  jest.advanceTimersByTime(500);
  settings.setState({ bpm: 200 });
  stop();
  expect([speaker.played().length, speaker.looping(), jest.getTimerCount()]).toEqual([2, [], 0]);
});

test('beats follow an audio clock that runs 1% slow, with none missed or doubled', () => {
  const loop = ({ samples, sampleRate }) => ({
    positionSec: () => ((0.99 * performance.now()) / 1000) % (samples.length / sampleRate),
  });
  const { beats } = play(120, { loop });
  jest.advanceTimersByTime(60_400);
  expect(beats.map(({ beat }) => beat)).toEqual(Array.from({ length: 120 }, (_, index) => index % 4));
  expect(Math.max(...beats.map(({ at }, index) => Math.abs(at - (index * 500) / 0.99)))).toBeLessThan(10);
});
