import type { DecimalMark } from '@/lib/device/system';
import { formatRise, riseOver } from '@/lib/level/slope';
import { isLevel, type Tilt } from '@/lib/level/tilt';
import type { Amount } from '@/lib/numbers/amount';
import { formatFixed } from '@/lib/numbers/format';
import type { UnitSystem } from '@/lib/records/settings';

export const AXES = [
  { axis: 'x', span: 'Width', direction: 'Left to right', low: 'left', high: 'right' },
  { axis: 'y', span: 'Length', direction: 'Bottom to top', low: 'bottom', high: 'top' },
] as const;

/** Null when the surface is level. */
export function instructionFor(
  tilt: Tilt,
  spans: Record<'x' | 'y', Amount>,
  system: UnitSystem,
  mark: DecimalMark,
): string | null {
  const lifts = AXES.filter(({ axis }) => !isLevel(tilt[axis])).map(({ axis, low, high }) => {
    const side = `the ${tilt[axis] > 0 ? low : high} side`;
    const span = spans[axis];
    return span.kind === 'value'
      ? `${side} ${formatRise(riseOver(span.value, tilt[axis], 0), system, mark)}`
      : side;
  });
  return lifts.length > 0 ? `Raise ${lifts.join(' and ')}` : null;
}

export const formatAxes = ({ x, y }: Tilt, mark: DecimalMark): string =>
  `X ${formatFixed(x, 1, mark)}°  Y ${formatFixed(y, 1, mark)}°`;
