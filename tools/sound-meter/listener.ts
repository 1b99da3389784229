import type { AudioBlock } from '@/lib/device/microphone';

import { createAWeighting, unweightedEnergy, type EnergyOf } from './weighting';

/** A microphone pops for up to 0.2 s as it starts, and the filter rings a little longer. */
const SETTLING_SECONDS = 0.25;
/** −130 dBFS, far below any microphone's own hiss. */
const SILENT_ENERGY = 1e-13;
const SILENT_RUN = 128;
const FULL_SCALE = 0.99;
const CLIPPED_SAMPLES = 3;

type Heard =
  { kind: 'settling' | 'silence' } | { kind: 'sound'; energy: number; seconds: number; isClipped: boolean };

/** Also true of the block in which the microphone was cut off, which would read too low. */
const endsInSilence = (samples: Float32Array): boolean =>
  samples.subarray(-SILENT_RUN).every((sample) => sample === 0);

function clips(samples: Float32Array): boolean {
  const [count, top, bottom] = [samples.length, FULL_SCALE, -FULL_SCALE];
  let clipped = 0;
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    if ((sample > top || sample < bottom) && ++clipped === CLIPPED_SAMPLES) return true;
  }
  return false;
}

/** Turns the blocks of one run of the microphone into energy, where full scale is 1. */
export function createListener(isWeighted: boolean): (block: AudioBlock) => Heard {
  let run: { sampleRate: number; energyOf: EnergyOf; seconds: number } | null = null;
  return ({ samples, sampleRate }) => {
    if (run?.sampleRate !== sampleRate)
      run = {
        sampleRate,
        energyOf: isWeighted ? createAWeighting(sampleRate) : unweightedEnergy,
        seconds: 0,
      };
    const energy = run.energyOf(samples);
    const hasSound = energy > SILENT_ENERGY && !endsInSilence(samples);
    if (!hasSound) {
      run = null;
      return { kind: 'silence' };
    }
    const hasSettled = run.seconds >= SETTLING_SECONDS;
    const seconds = samples.length / sampleRate;
    run.seconds += seconds;
    return hasSettled ? { kind: 'sound', energy, seconds, isClipped: clips(samples) } : { kind: 'settling' };
  };
}
