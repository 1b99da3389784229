import { formatDay, formatTimeOfDay, isDaysAfter } from '@/lib/dates';
import type { Timer } from '@/lib/records/time';

import { endOf, stateAt } from './timer';

/** Nothing for today. The others have a space before them. */
function dayOf(end: Date, now: Date): string {
  if (isDaysAfter(end, now, 0)) return '';
  if (isDaysAfter(end, now, 1)) return ' tomorrow';
  return isDaysAfter(end, now, -1) ? ' yesterday' : ` ${formatDay(end)}`;
}

/** Such as "Paused" or "Ends at 14:05". It names the day unless that is today. */
export function statusOf(timer: Timer, now: number, uses24HourClock: boolean): string {
  const state = stateAt(timer, now);
  if (state === 'idle') return 'Ready';
  if (state === 'paused') return 'Paused';
  const end = new Date(endOf(timer));
  const day = dayOf(end, new Date(now));
  return `${state === 'done' ? 'Done' : 'Ends'}${day} at ${formatTimeOfDay(end, uses24HourClock)}`;
}
