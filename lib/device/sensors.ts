import type { Vector } from '@/lib/vector';

import type { Stream } from './stream';

/** `t` is in seconds from an arbitrary origin, so only differences mean anything. */
type Timed = { t: number };

/** In the app's frame: x to its right, y to its top, z out of the screen. */
export type MotionSample = Vector & Timed;
export type PressureSample = { hPa: number } & Timed;
export type LightSample = { lux: number } & Timed;

export type Sensors = {
  /** In g, pointing up: z is +1 lying face up. About 50 Hz. */
  accelerometer: Stream<MotionSample>;
  /** In rad/s, right-handed. About 50 Hz. */
  gyroscope: Stream<MotionSample>;
  /** In µT. All zeros while the phone is still calibrating it. About 50 Hz. */
  magnetometer: Stream<MotionSample>;
  barometer: Stream<PressureSample>;
  /** Reports only on change, so silence is no fault. */
  light: Stream<LightSample>;
};
