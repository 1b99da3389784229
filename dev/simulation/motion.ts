import type { MotionSample } from '@/lib/device/sensors';
import { add, scale, type Vector } from '@/lib/vector';

import { sampleTime } from '../phone/sensors';
import type { Pose } from '../phone/world';
import { easeTowards, inPhoneFrame, turnRate, UP } from './pose';
import { every, noise, type Source } from './source';

const STEP_MS = 20;
/** In µT, about as in southern England. */
const EARTH_FIELD: Vector = { x: 0, y: 19.6, z: -45 };
/** The magnet moves with the phone, behind its top right corner. */
const MAGNET_DIRECTION: Vector = { x: 0.48, y: 0.36, z: -0.8 };

const sampleOf = ({ x, y, z }: Vector, jitter: number, t: number): MotionSample => ({
  x: x + noise(jitter),
  y: y + noise(jitter),
  z: z + noise(jitter),
  t,
});

/** One pose drives all three motion sensors, so they always agree. */
export const motion: Source = ({ store, emit }) => {
  let pose: Pose = store.getState().world;
  let lastAt = sampleTime() - STEP_MS / 1000;
  return every(STEP_MS, () => {
    const { world, isReplaying } = store.getState();
    const t = sampleTime();
    if (isReplaying || t <= lastAt) return;
    const next = easeTowards(pose, world);
    const field = add(inPhoneFrame(EARTH_FIELD, next), scale(MAGNET_DIRECTION, world.magnetMicroteslas));
    emit('accelerometer', sampleOf(inPhoneFrame(UP, next), 0.002, t));
    emit('gyroscope', sampleOf(turnRate(pose, next, t - lastAt), 0.002, t));
    emit('magnetometer', sampleOf(field, 0.3, t));
    [pose, lastAt] = [next, t];
  });
};
