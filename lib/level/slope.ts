import { toRadians } from '@/lib/angles';
import type { DecimalMark } from '@/lib/device/system';
import type { Amount, AmountRules } from '@/lib/numbers/amount';
import { formatFixed, formatInches, formatRounded } from '@/lib/numbers/format';
import type { UnitSystem } from '@/lib/records/settings';

export const SPAN_RULES = {
  metric: { unit: 'mm', sign: 'positive' },
  imperial: { unit: 'in', sign: 'positive' },
} as const satisfies Record<UnitSystem, AmountRules>;

export const formatSpan = (span: Amount, system: UnitSystem, mark: DecimalMark): string | null =>
  span.kind === 'value' ? `${formatRounded(span.value, 2, mark)} ${SPAN_RULES[system].unit}` : null;

/** How far one end of a span must go up to turn it from one tilt to another, in the span's own unit. */
export const riseOver = (span: number, fromDeg: number, toDeg: number): number =>
  span * Math.abs(Math.sin(toRadians(fromDeg)) - Math.sin(toRadians(toDeg)));

export function formatRise(rise: number, system: UnitSystem, mark: DecimalMark): string {
  if (system === 'metric') return `${formatFixed(rise, 1, mark)} mm`;
  return rise < 1 / 16 ? `${formatFixed(rise, 2, mark)} in` : formatInches(rise);
}
