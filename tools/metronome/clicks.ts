import type { Sound } from '@/lib/device/speaker';
import type { MetronomeSettings } from '@/lib/records/time';

import { stressOf, type Stress } from './metre';

export type Rhythm = Omit<MetronomeSettings, 'vibrates'>;

/** Silence before the first click, so that neither the start nor the loop's seam can cut into it. */
export const LEAD_IN_SEC = 0.02;
/** With the lead-in, this fits between the closest clicks: four to a beat at 300 BPM. */
const CLICK_SEC = 0.028;
const SHORTEST_LOOP_SEC = 3;
/** 8 ms in half an hour. */
const MOST_DRIFT = 0.008 / 1800;
/** Standard rates that are high enough for a click, cheapest first. */
const SAMPLE_RATES = [11_025, 12_000, 16_000, 22_050, 24_000];

const VOICES: Record<Stress | 'between', { hertz: number; level: number }> = {
  strong: { hertz: 2093, level: 1 },
  medium: { hertz: 1760, level: 0.85 },
  weak: { hertz: 1397, level: 0.75 },
  between: { hertz: 1047, level: 0.4 },
};

/**
 * A loop is a whole number of samples, and its rounding error adds up on every repeat.
 * So this looks for the fewest bars, and then the lowest rate, that leave too little to matter.
 */
function fitLoop(barSec: number): { bars: number; sampleRate: number } {
  for (let bars = Math.ceil(SHORTEST_LOOP_SEC / barSec); ; bars++) {
    const sampleRate = SAMPLE_RATES.find((rate) => {
      const length = bars * barSec * rate;
      return Math.abs(Math.round(length) - length) <= MOST_DRIFT * length;
    });
    if (sampleRate) return { bars, sampleRate };
  }
}

/** Starts at its peak, which gives the sharp edge that the ear times. */
function clickOf(voice: keyof typeof VOICES, sampleRate: number): Int16Array {
  const { hertz, level } = VOICES[voice];
  const length = Math.floor(CLICK_SEC * sampleRate);
  return Int16Array.from({ length }, (_, index) => {
    const fade = (1 - index / length) ** 2;
    return 29_000 * level * fade * Math.cos((2 * Math.PI * hertz * index) / sampleRate);
  });
}

/** Whole bars for looping, with each click on the sample nearest to its exact time. */
export function renderClicks(rhythm: Rhythm): Sound {
  const { bpm, beatsPerBar, clicksPerBeat } = rhythm;
  const beatSec = 60 / bpm;
  const { bars, sampleRate } = fitLoop(beatSec * beatsPerBar);
  const samples = new Int16Array(Math.round(bars * beatsPerBar * beatSec * sampleRate));
  const clicks: Partial<Record<keyof typeof VOICES, Int16Array>> = {};
  for (let index = 0; index < bars * beatsPerBar * clicksPerBeat; index++) {
    const beat = index / clicksPerBeat;
    const voice = Number.isInteger(beat) ? stressOf(beat % beatsPerBar, rhythm) : 'between';
    clicks[voice] ??= clickOf(voice, sampleRate);
    samples.set(clicks[voice], Math.round((LEAD_IN_SEC + beat * beatSec) * sampleRate));
  }
  return { samples, sampleRate };
}
