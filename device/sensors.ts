import {
  Accelerometer,
  Barometer,
  DeviceMotion,
  type DeviceMotionMeasurement,
  type DeviceSensor,
  Gyroscope,
  LightSensor,
  Magnetometer,
} from 'expo-sensors';

import { toRadians } from '@/lib/angles';
import type { MotionSample, Sensors } from '@/lib/device/sensors';
import type { Stream } from '@/lib/device/stream';
import { scale, type Vector } from '@/lib/vector';

import { isIos } from './platform';
import { inAppFrame } from './rotation';
import { createStream, shareStream } from './streams';

// Android drops any event that is not strictly later than the interval, so asking for 20 would halve a 50 Hz sensor.
const MOTION_INTERVAL_MS = isIos ? 20 : 18;
const PRESSURE_INTERVAL_MS = 200;
// Light is reported only on change, so a dropped event would leave a stale value for good.
const LIGHT_INTERVAL_MS = 0;

function streamFrom<Raw, Sample extends { t: number }>(
  sensor: DeviceSensor<Raw>,
  intervalMs: number,
  read: (raw: Raw) => Sample | null,
): Stream<Sample> {
  return createStream(({ emit }) => {
    let latest = -Infinity;
    sensor.setUpdateInterval(intervalMs);
    const subscription = sensor.addListener((raw) => {
      const sample = read(raw);
      // iOS sends from a concurrent queue, where a sample can be overtaken and so turn a filter's time back.
      if (!sample || (isIos && sample.t < latest)) return;
      latest = sample.t;
      emit(sample);
    });
    return () => subscription.remove();
  });
}

const readAxes = ({ x, y, z, timestamp }: Vector & { timestamp: number }): MotionSample =>
  inAppFrame({ x, y, z, t: timestamp });

/** iOS sends degrees a second, with x as gamma and z as alpha. */
const readRotationRate = ({ rotationRate: rate }: DeviceMotionMeasurement): MotionSample | null =>
  rate && { x: toRadians(rate.gamma), y: toRadians(rate.beta), z: toRadians(rate.alpha), t: rate.timestamp };

export const sensors: Sensors = {
  // iOS reports the pull of gravity, and Android the push against it.
  accelerometer: streamFrom(Accelerometer, MOTION_INTERVAL_MS, (raw) =>
    readAxes(isIos ? { ...raw, ...scale(raw, -1) } : raw),
  ),
  // On iOS only DeviceMotion has the gyroscope's bias taken out.
  gyroscope: isIos
    ? streamFrom(DeviceMotion, MOTION_INTERVAL_MS, readRotationRate)
    : streamFrom(Gyroscope, MOTION_INTERVAL_MS, readAxes),
  magnetometer: streamFrom(Magnetometer, MOTION_INTERVAL_MS, readAxes),
  barometer: streamFrom(Barometer, PRESSURE_INTERVAL_MS, (raw) => ({ hPa: raw.pressure, t: raw.timestamp })),
  light: isIos
    ? createStream(() => Promise.reject(new Error('iOS offers no light sensor.')))
    : shareStream(
        streamFrom(LightSensor, LIGHT_INTERVAL_MS, (raw) => ({ lux: raw.illuminance, t: raw.timestamp })),
      ),
};
