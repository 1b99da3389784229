import type { MotionSample } from '@/lib/device/sensors';
import { isWithin, USUAL_FIELD, type FieldRange } from '@/lib/earth-field';
import { smooth } from '@/lib/smoothing';
import { magnitude, subtract, ZERO_VECTOR, type Vector } from '@/lib/vector';

import { axesFrom, headingOf, isCameraPointing } from './axes';
import { alignSensors, type Frame, type MotionSensor } from './frames';
import { Fusion } from './fusion';

/** A gyroscope that says nothing for longer than this has missed turns. */
const LONGEST_GAP_S = 0.3;

export type MagneticReading = {
  /** Degrees clockwise from magnetic north. Null if the field points straight up or down. */
  heading: number | null;
  pointer: 'top' | 'camera';
  /** In µT. */
  strength: number;
  isDisturbed: boolean;
};

type HeadingTracker = {
  /** Says whether the reading may have changed. */
  take: (sensor: MotionSensor, sample: MotionSample) => boolean;
  read: () => MagneticReading | null;
};

/** The heading from low-passed gravity and field, steadied by the gyroscope for as long as that reports. */
export function trackHeading(
  magneticBias: Vector = ZERO_VECTOR,
  natural: FieldRange = USUAL_FIELD,
): HeadingTracker {
  let latest: Partial<Record<MotionSensor, MotionSample>> = {};
  let fusion: Fusion | null = null;
  let align = alignSensors(fuse);

  function fuse(frame: Frame): void {
    if (!fusion || frame.t - fusion.latest.t > LONGEST_GAP_S) fusion = new Fusion(frame, natural);
    else if (frame.t > fusion.latest.t) fusion.step(frame);
  }

  const fusionAt = (t: number): Fusion | null =>
    fusion && t - fusion.latest.t <= LONGEST_GAP_S ? fusion : null;

  return {
    take(sensor, raw) {
      const size = magnitude(raw);
      const isField = sensor === 'magnetometer';
      // A phone sends a field of zeros while it is still calibrating itself.
      if (!Number.isFinite(size + raw.t) || (isField && size === 0)) return false;
      const sample = isField ? { ...subtract(raw, magneticBias), t: raw.t } : raw;
      const hasClockRestarted = sample.t < (latest[sensor]?.t ?? -Infinity);
      if (hasClockRestarted) {
        latest = {};
        fusion = null;
        align = alignSensors(fuse);
      }
      latest[sensor] = sensor === 'gyroscope' ? sample : smooth(latest[sensor] ?? null, sample);
      const before = fusion?.latest;
      align(sensor, sample);
      return !fusionAt(sample.t) || fusion?.latest !== before;
    },

    read() {
      const { accelerometer: gravity, magnetometer: field } = latest;
      if (!gravity || !field) return null;
      const axes = fusionAt(Math.max(gravity.t, field.t))?.axes() ?? axesFrom(gravity, field);
      const strength = magnitude(field);
      return {
        heading: axes && headingOf(axes),
        pointer: axes && isCameraPointing(axes) ? 'camera' : 'top',
        strength,
        isDisturbed: !isWithin(natural, strength),
      };
    },
  };
}
