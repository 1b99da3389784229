import { useMemo } from 'react';

import { useDevice, useHardware } from '@/context/device';
import { useCalibration } from '@/hooks/useCalibration';
import { useLive } from '@/hooks/useLive';
import { useSamples } from '@/hooks/useSamples';
import type { MotionSample } from '@/lib/device/sensors';
import type { FieldRange } from '@/lib/earth-field';
import type { Live } from '@/lib/live';

import type { MotionSensor } from './heading/frames';
import { trackHeading, type MagneticReading } from './heading/tracker';

export type LiveHeading = Live<MagneticReading | null>;

/** The magnetic heading, with the phone's own field taken out but no offset added. */
export function useHeading({ min, max }: FieldRange, onHeading?: (degrees: number) => void): LiveHeading {
  const { accelerometer, gyroscope, magnetometer } = useDevice();
  const hasGyroscope = useHardware().has('gyroscope');
  const { magneticBias } = useCalibration('compass').corrections;
  const tracker = useMemo(() => trackHeading(magneticBias, { min, max }), [magneticBias, min, max]);
  const live = useLive<MagneticReading | null>(null);

  const takeFrom = (sensor: MotionSensor) => (sample: MotionSample) => {
    const reading = tracker.take(sensor, sample) && tracker.read();
    if (!reading) return;
    live.publish(reading);
    if (reading.heading !== null) onHeading?.(reading.heading);
  };

  useSamples(accelerometer, takeFrom('accelerometer'));
  useSamples(magnetometer, takeFrom('magnetometer'));
  // The tracker does without a gyroscope that falls silent, so its fault need not stop the tool.
  useSamples(hasGyroscope ? gyroscope : null, takeFrom('gyroscope'), () => undefined);
  return live;
}
