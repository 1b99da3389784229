import { clamp } from '@/lib/clamp';

import { UNITS, type RulerUnit } from './units';

/** Half a handle, kept clear at each end of the rule. */
export const END_ROOM = 22;

export const MARKER_NAMES = ['a', 'b'] as const;

type MarkerName = (typeof MARKER_NAMES)[number];

/** In millimetres from zero. */
export type Markers = Record<MarkerName, number>;

export const FIRST_MARKERS: Markers = { a: 0, b: 50 };

export type Rule = { unit: RulerUnit; height: number; mmPerPoint: number; reachMm: number };

export const ruleOf = (unit: RulerUnit, height: number, mmPerPoint: number): Rule => ({
  unit,
  height,
  mmPerPoint,
  reachMm: (height - 2 * END_ROOM) * mmPerPoint,
});

export const gapOf = ({ a, b }: Markers): number => Math.abs(b - a);

export const onRule = (mm: number, { reachMm }: Rule): number => clamp(mm, 0, reachMm);

export const bothOnRule = ({ a, b }: Markers, rule: Rule): Markers => ({
  a: onRule(a, rule),
  b: onRule(b, rule),
});

/** A step is a hundredth of the unit: the last digit of the reading. */
export const nudgeMarker =
  (name: MarkerName, rule: Rule) =>
  (markers: Markers, steps: number): Markers => ({
    ...markers,
    [name]: onRule(markers[name] + (steps * UNITS[rule.unit].mm) / 100, rule),
  });
