import * as v from 'valibot';

import { ZERO_VECTOR } from '@/lib/vector';

import { finite, timestamp, toolId } from './fields';

export const CalibrationSchema = v.object({
  toolId,
  updatedAt: timestamp,
  /** Levels: the degrees that the phone reads lying on its back on a level surface. */
  offsetX: finite,
  offsetY: finite,
  /** Levels: the same for each edge that has been calibrated. */
  edgeOffsets: v.record(v.picklist(['bottom', 'right', 'top', 'left']), finite),
  /** Ruler and light meter: true value over raw value. */
  scale: v.pipe(finite, v.gtValue(0)),
  /** Ruler: the screen's short side by the density that the phone reported at the time. */
  screenWidthMm: v.nullable(finite),
  headingOffsetDeg: finite,
  /** Compass: the phone's own field in µT. */
  magneticBias: v.object({ x: finite, y: finite, z: finite }),
  /** Sound meter: the level in dB of a full-scale signal. */
  dbOffset: finite,
});

export type Calibration = v.InferOutput<typeof CalibrationSchema>;
export type Corrections = Omit<Calibration, 'toolId' | 'updatedAt'>;

export const UNCALIBRATED: Corrections = {
  offsetX: 0,
  offsetY: 0,
  edgeOffsets: {},
  scale: 1,
  screenWidthMm: null,
  headingOffsetDeg: 0,
  magneticBias: ZERO_VECTOR,
  dbOffset: 94,
};

/** The end of a calibration's measuring. The message says what was found, or why nothing was. */
export type CalibrationOutcome =
  | { kind: 'found'; message: string; corrections: Partial<Corrections> }
  | { kind: 'refused'; message: string };
