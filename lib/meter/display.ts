import type { DecimalMark } from '@/lib/device/system';
import { formatFixed, formatNumber } from '@/lib/numbers/format';
import { detailsFrom, type Detail, type Reading } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';
import { formatDuration } from '@/lib/timers/digits';

import type { Log } from './log';
import type { Scale } from './scale';

/** How a meter shows its log. Calibration and units apply here, so changing them never mixes up the statistics. */
export type Display = {
  unit: string;
  scale: Scale;
  /** From a logged value to one in `unit`. */
  convert: (logged: number) => number;
  decimalsAt: (value: number) => number;
};

/** Rounded as it is printed, so that words and saved values agree with the figure. */
export function shownValue({ convert, decimalsAt }: Display, logged: number): number {
  const value = convert(logged);
  return roundTo(value, decimalsAt(value));
}

export function formatFigure(display: Display, logged: number, mark: DecimalMark): string {
  const value = shownValue(display, logged);
  return formatFixed(value, display.decimalsAt(value), mark);
}

export const formatLevel = (display: Display, logged: number | null, mark: DecimalMark): string =>
  logged === null ? '–' : `${formatFigure(display, logged, mark)} ${display.unit}`;

export const formatMark = (value: number, mark: DecimalMark): string =>
  value >= 1000 ? `${value / 1000}k` : formatNumber(value, mark);

export const statisticsOf = (log: Log, display: Display, mark: DecimalMark): Record<string, string> => ({
  Minimum: formatLevel(display, log.minimum, mark),
  Average: formatLevel(display, log.average, mark),
  Maximum: formatLevel(display, log.maximum, mark),
});

export function readingOf(log: Log, display: Display, mark: DecimalMark, details: Detail[]): Reading | null {
  if (log.latest === null) return null;
  const span = formatDuration(Math.max(1, Math.round(log.seconds)));
  const summary = { ...statisticsOf(log, display, mark), 'Measured for': span };
  return {
    headline: formatLevel(display, log.latest, mark),
    value: shownValue(display, log.latest),
    unit: display.unit,
    details: [...detailsFrom(summary), ...details],
  };
}
