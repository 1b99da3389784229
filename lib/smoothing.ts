import type { MotionSample } from './device/sensors';
import { towards } from './vector';

const ALPHA = 0.15;
const ALPHA_RATE_HZ = 50;

/** A low-pass alpha of 0.15 at 50 Hz, scaled so that a slower sensor settles just as soon. */
export const alphaAfter = (seconds: number): number => 1 - (1 - ALPHA) ** (seconds * ALPHA_RATE_HZ);

/** One low-pass step. It starts afresh from the first sample, and whenever the sensor's clock does. */
export function smooth(previous: MotionSample | null, sample: MotionSample): MotionSample {
  if (!previous || sample.t < previous.t) return sample;
  const { x, y, z } = towards(previous, sample, alphaAfter(sample.t - previous.t));
  return { x, y, z, t: sample.t };
}
