import { toDegrees } from '@/lib/angles';
import type { MotionSample } from '@/lib/device/sensors';
import { angleBetween, distance, magnitude, mean, type Vector } from '@/lib/vector';

const STEADY_SEC = 1;
/** Long enough for the tap that started it to die away. */
const PATIENCE_SEC = 4;
/** About ten times the noise of a phone at rest. */
const JOLT_G = 0.04;
const DRIFT_DEG = 0.2;
const GRAVITY_TOLERANCE_G = 0.15;

type Steadiness = { kind: 'waiting'; progress: number } | { kind: 'steady'; up: Vector } | { kind: 'moving' };

/** Takes accelerometer samples until it has the mean of one still second, or gives up. */
export function watchForSteady(): (sample: MotionSample) => Steadiness {
  let startedAt: number | undefined;
  let run: MotionSample[] = [];
  return (sample) => {
    startedAt ??= sample.t;
    if (run.length > 0 && distance(sample, mean(run)) > JOLT_G) run = [];
    run.push(sample);
    const progress = (sample.t - run[0].t) / STEADY_SEC;
    if (progress >= 1) {
      const up = mean(run);
      const half = Math.floor(run.length / 2);
      const drift = toDegrees(angleBetween(mean(run.slice(0, half)), mean(run.slice(half))));
      if (drift <= DRIFT_DEG && Math.abs(magnitude(up) - 1) <= GRAVITY_TOLERANCE_G)
        return { kind: 'steady', up };
      run = [];
    }
    return sample.t - startedAt > PATIENCE_SEC
      ? { kind: 'moving' }
      : { kind: 'waiting', progress: progress % 1 };
  };
}
