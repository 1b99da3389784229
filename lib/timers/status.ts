import { formatDay, formatTimeOfDay } from '@/lib/dates';
import type { Timer } from '@/lib/records/time';

import { endOf, stateAt } from './timer';

/** Such as "Paused" or "Ends at 14:05". It names the day unless that is today. */
export function statusOf(timer: Timer, now: number, uses24HourClock: boolean): string {
  const state = stateAt(timer, now);
  if (state === 'idle') return 'Ready';
  if (state === 'paused') return 'Paused';
  const end = new Date(endOf(timer));
  const day = formatDay(end) === formatDay(new Date(now)) ? '' : ` ${formatDay(end)}`;
  return `${state === 'done' ? 'Done' : 'Ends'}${day} at ${formatTimeOfDay(end, uses24HourClock)}`;
}
