import type { MotionSample } from '@/lib/device/sensors';
import { add, scale, type Vector } from '@/lib/vector';

import type { Pose } from '../phone/world';
import { easeTowards, inPhoneFrame, turnRate, UP } from './pose';
import { every, noise, type Source } from './source';

const MOTION_SENSORS = ['accelerometer', 'gyroscope', 'magnetometer'] as const;

type MotionSensor = (typeof MOTION_SENSORS)[number];

const JITTER: Record<MotionSensor, number> = { accelerometer: 0.002, gyroscope: 0.002, magnetometer: 0.3 };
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

function sense(
  from: Pose,
  to: Pose,
  seconds: number,
  magnetMicroteslas: number,
): Record<MotionSensor, Vector> {
  return {
    accelerometer: inPhoneFrame(UP, to),
    gyroscope: turnRate(from, to, seconds),
    magnetometer: add(inPhoneFrame(EARTH_FIELD, to), scale(MAGNET_DIRECTION, magnetMicroteslas)),
  };
}

/** One pose drives all three motion sensors, so they always agree. At rest, only the noise is new. */
export const motion: Source = ({ store, emit, sampleTime }) => {
  const start = store.getState().world;
  let pose: Pose = start;
  let sensed = sense(pose, pose, 1, start.magnetMicroteslas);
  let wasMoving = false;
  let lastAt = sampleTime() - STEP_MS / 1000;

  return every(STEP_MS, () => {
    const { world, held, isReplaying } = store.getState();
    const t = sampleTime();
    if (isReplaying || t <= lastAt) return;
    if (pose !== world || wasMoving) {
      const next = easeTowards(pose, world);
      sensed = sense(pose, next, t - lastAt, world.magnetMicroteslas);
      wasMoving = next !== pose;
      pose = next;
    }
    lastAt = t;
    for (const name of MOTION_SENSORS) {
      if (held.includes(name)) emit(name, sampleOf(sensed[name], JITTER[name], t));
    }
  });
};
