import type { Fix } from '@/lib/device/location';
import type { AudioBlock } from '@/lib/device/microphone';
import type { LightSample, MotionSample, PressureSample } from '@/lib/device/sensors';
import type { Stream } from '@/lib/device/stream';

import { hold, watchForFault } from './hardware';
import type { PhoneStore } from './state';

/** What `emit` takes for each kind of hardware. */
export type Samples = {
  accelerometer: MotionSample;
  gyroscope: MotionSample;
  magnetometer: MotionSample;
  barometer: PressureSample;
  light: LightSample;
  microphone: AudioBlock;
  location: Pick<Fix, 'lat' | 'lon'> & Partial<Fix>;
};

export type SensorName = keyof Samples;

type Sensor<Sample> = Stream<Sample> & { emit: (sample: Sample) => void };

/** Silent until something is emitted, and in use while anyone listens. */
export function createSensor<Sample>(store: PhoneStore, name: SensorName): Sensor<Sample> {
  const listeners = new Set<{ onSample: (sample: Sample) => void }>();
  return {
    listen(onSample, onFault) {
      const listener = { onSample };
      listeners.add(listener);
      const release = hold(store, name);
      const unwatch = watchForFault(store, name, (fault) => {
        stop();
        onFault?.(fault);
      });
      const stop = (): void => {
        listeners.delete(listener);
        unwatch();
        release();
      };
      return stop;
    },
    emit: (sample) => listeners.forEach(({ onSample }) => onSample(sample)),
  };
}
