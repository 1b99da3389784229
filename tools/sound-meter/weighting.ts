/** The poles of the A curve, from IEC 61672-1. */
const HIGH_PASS_HZ = [20.598997, 20.598997, 107.65265, 737.86223];
const DOUBLE_LOW_PASS_HZ = 12_194.217;
const UNITY_GAIN_HZ = 1000;

type Design = { highs: number[]; low: number; zero: number; powerGain: number };

function design(sampleRate: number): Design {
  const radiansOf = (hertz: number): number => (2 * Math.PI * hertz) / sampleRate;
  const highs = HIGH_PASS_HZ.map((hertz) => (2 - radiansOf(hertz)) / (2 + radiansOf(hertz)));

  // The bilinear transform would lose treble here. So the poles are mapped directly, and one zero is placed
  // to make the response exact at a quarter of the sample rate.
  const low = Math.exp(-radiansOf(DOUBLE_LOW_PASS_HZ));
  const wanted = 1 / (1 + (sampleRate / 4 / DOUBLE_LOW_PASS_HZ) ** 2);
  const spread = Math.sqrt(2 * ((wanted * (1 + low ** 2)) / (1 - low) ** 2) ** 2 - 1);
  const zero = (spread - 1) / (spread + 1);

  const powerOf = (root: number): number => 1 + root ** 2 - 2 * root * Math.cos(radiansOf(UNITY_GAIN_HZ));
  const powerGain = highs.reduce(
    (gain, pole) => (gain * powerOf(1)) / powerOf(pole),
    powerOf(zero) / powerOf(low) ** 2,
  );
  return { highs, low, zero, powerGain };
}

/** The mean square of each block of one unbroken signal. */
export type EnergyOf = (samples: Float32Array) => number;

export function createAWeighting(sampleRate: number): EnergyOf {
  const filter = design(sampleRate);
  let memory = [0, 0, 0, 0, 0, 0, 0];
  return (samples) => {
    // Six first-order stages, unrolled into locals because Hermes has no JIT to do it.
    const { highs, low, zero, powerGain } = filter;
    const [pole1, pole2, pole3, pole4] = highs;
    let [input, high1, high2, high3, high4, low1, low2] = memory;
    let sum = 0;
    const count = samples.length;
    for (let index = 0; index < count; index++) {
      const sample = samples[index];
      const next1 = sample - input + pole1 * high1;
      const next2 = next1 - high1 + pole2 * high2;
      const next3 = next2 - high2 + pole3 * high3;
      const next4 = next3 - high3 + pole4 * high4;
      low1 = next4 - zero * high4 + low * low1;
      low2 = low1 + low * low2;
      sum += low2 * low2;
      input = sample;
      high1 = next1;
      high2 = next2;
      high3 = next3;
      high4 = next4;
    }
    memory = [input, high1, high2, high3, high4, low1, low2];
    return sum / count / powerGain;
  };
}

/** Leaves out any steady offset, which comes from the electronics and is no sound. */
export const unweightedEnergy: EnergyOf = (samples) => {
  const count = samples.length;
  let sum = 0;
  let squares = 0;
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    sum += sample;
    squares += sample * sample;
  }
  return squares / count - (sum / count) ** 2;
};
