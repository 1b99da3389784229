import type { DecimalMark } from '@/lib/device/system';
import type { Reading } from '@/lib/records/entry';
import type { StopwatchState } from '@/lib/records/time';
import { formatElapsed } from '@/lib/timers/digits';

import { elapsedAt, toHundredths, totalOf } from './timing';

export type Lap = { number: number; lapMs: number; totalMs: number; rank: 'Fastest' | 'Slowest' | null };

/** Oldest first. None is ranked until two differ. */
export function lapsOf(lengths: readonly number[]): Lap[] {
  const fastest = Math.min(...lengths);
  const slowest = Math.max(...lengths);
  const rankOf = (lapMs: number): Lap['rank'] => {
    if (fastest === slowest) return null;
    if (lapMs === fastest) return 'Fastest';
    return lapMs === slowest ? 'Slowest' : null;
  };
  let totalMs = 0;
  return lengths.map((lapMs, index) => {
    totalMs += lapMs;
    return { number: index + 1, lapMs, totalMs, rank: rankOf(lapMs) };
  });
}

export function readingOf(watch: StopwatchState, now: number, mark: DecimalMark): Reading {
  const elapsedMs = toHundredths(elapsedAt(watch, now));
  const details = lapsOf(watch.laps).map(({ number, lapMs, totalMs, rank }) => ({
    label: rank ? `Lap ${number} (${rank.toLowerCase()})` : `Lap ${number}`,
    value: `${formatElapsed(lapMs, mark)} · total ${formatElapsed(totalMs, mark)}`,
  }));
  const sinceLastLap = elapsedMs - totalOf(watch.laps);
  if (details.length > 0 && sinceLastLap > 0)
    details.push({ label: 'After the last lap', value: formatElapsed(sinceLastLap, mark) });
  return { headline: formatElapsed(elapsedMs, mark), value: elapsedMs / 1000, unit: 's', details };
}
