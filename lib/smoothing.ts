import type { MotionSample } from './device/sensors';

const ALPHA = 0.15;
const ALPHA_RATE_HZ = 50;

/** A low-pass alpha of 0.15 at 50 Hz, scaled so that a slower sensor settles just as soon. */
export const alphaAfter = (seconds: number): number => 1 - (1 - ALPHA) ** (seconds * ALPHA_RATE_HZ);

/** One low-pass step. It starts afresh from the first sample, and whenever the sensor's clock does. */
export function smooth(previous: MotionSample | null, sample: MotionSample): MotionSample {
  if (!previous || sample.t < previous.t) return sample;
  const alpha = alphaAfter(sample.t - previous.t);
  return {
    x: previous.x + alpha * (sample.x - previous.x),
    y: previous.y + alpha * (sample.y - previous.y),
    z: previous.z + alpha * (sample.z - previous.z),
    t: sample.t,
  };
}
