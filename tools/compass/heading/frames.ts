import type { MotionSample } from '@/lib/device/sensors';
import { towards, type Vector } from '@/lib/vector';

/** Bounds what piles up while one sensor is silent. */
const LONGEST_QUEUE = 2000;

export type MotionSensor = 'accelerometer' | 'gyroscope' | 'magnetometer';

/** All three sensors at one moment. */
export type Frame = { t: number; force: Vector; rate: Vector; field: Vector };

/** Drops the samples that no later moment needs. The queue must reach `t`. */
function valueAt(queue: MotionSample[], t: number): Vector {
  while (queue.length > 1 && queue[1].t <= t) queue.shift();
  const before = queue[0];
  return before.t >= t ? before : towards(before, queue[1], (t - before.t) / (queue[1].t - before.t));
}

const newest = (queue: MotionSample[]): number => (queue.length > 0 ? queue[queue.length - 1].t : -Infinity);

/** Sensors report at their own rates and in any order, so this lines them up on the gyroscope's timestamps. */
export function alignSensors(
  onFrame: (frame: Frame) => void,
): (sensor: MotionSensor, sample: MotionSample) => void {
  const queues: Record<MotionSensor, MotionSample[]> = { accelerometer: [], gyroscope: [], magnetometer: [] };
  const { accelerometer, gyroscope, magnetometer } = queues;
  return (sensor, sample) => {
    const queue = queues[sensor];
    if (queue.push(sample) > LONGEST_QUEUE) queue.splice(0, LONGEST_QUEUE / 2);
    const reached = Math.min(newest(accelerometer), newest(magnetometer));
    while (gyroscope.length > 0 && gyroscope[0].t <= reached) {
      const rate = gyroscope[0];
      gyroscope.shift();
      if (rate.t < Math.max(accelerometer[0].t, magnetometer[0].t)) continue;
      onFrame({
        t: rate.t,
        rate,
        force: valueAt(accelerometer, rate.t),
        field: valueAt(magnetometer, rate.t),
      });
    }
  };
}
