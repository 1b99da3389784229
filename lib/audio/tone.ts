import type { Sound } from '@/lib/device/speaker';

const SAMPLE_RATE = 22_050;
const PEAK = 0.8 * 32_767;

/** A sine that swells and fades, so that it starts and ends without a click. */
export function toneOf(hertz: number, seconds: number): Sound {
  const length = Math.round(seconds * SAMPLE_RATE);
  const samples = Int16Array.from({ length }, (_, index) => {
    const swell = Math.sin((Math.PI * index) / length);
    return PEAK * swell * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE);
  });
  return { samples, sampleRate: SAMPLE_RATE };
}
