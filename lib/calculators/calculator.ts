import type { Problem } from '@/lib/numbers/unreadable';
import type { Purchase } from '@/lib/records/entry';

import type { CalculatorId } from './directory';
import type { Field } from './fields';
import type { Figure, Printer } from './printer';
import type { LengthUnit, PerSystem } from './systems';

export const DIAGRAM_SIZE = { width: 140, height: 104 };

/** SVG paths and lettering on a grid of `DIAGRAM_SIZE`. */
export type Diagram = {
  shape: string;
  lines?: string;
  dashes?: string;
  labels: readonly (readonly [text: string, x: number, y: number, turn?: number])[];
};

export type Solution = {
  kind?: undefined;
  answer: Figure;
  /** Completes the answer, as "of 2.5 L" does "3 tins". */
  caption?: string;
  working: string;
  /** Up to three more results, by label. */
  stats?: Record<string, string>;
  /** Where to put pencil marks, in order. */
  marks?: string[];
  purchase?: Purchase;
};

export type Example<Key extends string = string> = {
  label: PerSystem<string>;
  /** In the calculator's own units. */
  inputs: Partial<Record<Key, PerSystem<number | string>>>;
};

export type Mode<Key extends string = string> = {
  id: string;
  label: string;
  /** What the answer is, such as "Area". */
  finds: string;
  diagram: Diagram;
  fields: Record<Key, Field>;
  examples: readonly Example<NoInfer<Key>>[];
  /** `values` are in metres, kilograms and degrees. `given` has the same in words, in each field's unit. */
  solve(values: Record<Key, number>, print: Printer, given: Record<Key, string>): Solution | Problem;
};

export type Calculator = {
  id: CalculatorId;
  /** The unit of lengths that have none of their own, until the user picks another. */
  unit: PerSystem<LengthUnit>;
  /** Fields with the same key share their text between modes. */
  modes: readonly Mode[];
};

/** Checks a mode's examples and formula against its own fields. */
export const defineMode = <Key extends string>(mode: Mode<Key>): Mode => mode;
