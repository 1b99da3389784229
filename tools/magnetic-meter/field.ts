import type { MotionSample } from '@/lib/device/sensors';
import type { DecimalMark } from '@/lib/device/system';
import { USUAL_FIELD } from '@/lib/earth-field';
import { formatLevel, type Display } from '@/lib/meter/display';
import type { Bands } from '@/lib/meter/scale';
import type { Detail } from '@/lib/records/entry';
import { alphaAfter, smooth } from '@/lib/smoothing';
import { magnitude, scale, type Vector } from '@/lib/vector';

/** Above the wander of a phone's magnetometer. */
const NOTICEABLE_UT = 2;
/** Longer than this between samples is a pause, not a reading that lasted. */
const LONGEST_GAP_SECONDS = 1;

const microteslas = (marks: number[]): Display => ({
  unit: 'µT',
  scale: { marks, isLogarithmic: true },
  convert: (logged) => logged,
  decimalsAt: (value) => (Math.abs(value) < 1000 ? 1 : 0),
});

export const FIELD = microteslas([0, 25, 50, 100, 250, 500, 1000]);
export const CHANGE = microteslas([0, 2, 5, 10, 25, 50, 100]);

export const FIELD_WORDS: Bands = [
  [0, 'Weaker than the Earth’s field'],
  [USUAL_FIELD.min, 'Like the Earth’s own field'],
  // The first reading past the range, which is shown to a tenth.
  [USUAL_FIELD.max + 0.1, 'Steel or a magnet is near'],
  [300, 'A magnet is very near'],
];

export const CHANGE_WORDS: Bands = [
  [0, 'No change here'],
  [NOTICEABLE_UT, 'A slight pull'],
  [6, 'A screw or nail may be near'],
  [20, 'Steel is very near'],
];

/** One smoothing step. Null for the zeros that a phone sends while it is calibrating its sensor. */
export function followField(
  previous: MotionSample | null,
  sample: MotionSample,
): { field: MotionSample; lasted: number } | null {
  if (magnitude(sample) === 0) return null;
  if (!previous || sample.t < previous.t) return { field: sample, lasted: 0 };
  const gap = sample.t - previous.t;
  // Strength is smoothed by itself, as smoothing the axes of a turning phone would shorten the field.
  const before = magnitude(previous);
  const strength = before + alphaAfter(gap) * (magnitude(sample) - before);
  const direction = smooth(previous, sample);
  return {
    field: { ...scale(direction, strength / magnitude(direction)), t: sample.t },
    lasted: gap <= LONGEST_GAP_SECONDS ? gap : 0,
  };
}

/** Of strength alone: turning the phone swings the Earth's field between the axes, which would pass for metal. */
export const changeFrom = (background: number, field: Vector): number =>
  Math.abs(magnitude(field) - background);

export const tickGapMs = (change: number): number => 70 + 1130 * Math.min(1, NOTICEABLE_UT / change);

export const AXES = ['x', 'y', 'z'] as const;

export const axisDetail = (field: Vector | null, axis: keyof Vector, mark: DecimalMark): Detail => ({
  label: axis.toUpperCase(),
  value: formatLevel(FIELD, field && field[axis], mark),
});
