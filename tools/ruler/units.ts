import type { DecimalMark } from '@/lib/device/system';
import { steps } from '@/lib/drawing';
import { formatFixed, formatFraction } from '@/lib/numbers/format';
import { roundTo } from '@/lib/rounding';

import { MM_PER_INCH } from './scale';

/** `divisions` are the ticks to one unit in each grade, longest grade first. */
export const UNITS = {
  cm: { mm: 10, divisions: [1, 2, 10] },
  in: { mm: MM_PER_INCH, divisions: [1, 2, 4, 8, 16] },
};

export type RulerUnit = keyof typeof UNITS;

export const USUAL_UNIT = { metric: 'cm', imperial: 'in' } as const;

/** Where the ticks of each grade fall, in millimetres. A tick belongs only to its longest grade. */
export function ticksOf(unit: RulerUnit, reachMm: number): number[][] {
  const { mm, divisions } = UNITS[unit];
  return divisions.map((count, grade) =>
    steps(0, (reachMm / mm) * count, 1)
      .filter((index) => grade === 0 || index % (count / divisions[grade - 1]) !== 0)
      .map((index) => (index * mm) / count),
  );
}

/** `figure` is the main reading, and `aside` the same length put another way. */
type Length = { value: number; figure: string; aside: string };

export function lengthIn(unit: RulerUnit, mm: number, mark: DecimalMark): Length {
  const exact = mm / UNITS[unit].mm;
  const value = roundTo(exact, 2);
  const decimal = formatFixed(value, 2, mark);
  return unit === 'cm'
    ? { value, figure: decimal, aside: `${formatFixed(value * 10, 1, mark)} mm` }
    : { value, figure: formatFraction(exact), aside: `${decimal} in` };
}
