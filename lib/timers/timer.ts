import { clamp } from '@/lib/clamp';
import type { Cell } from '@/lib/records/cell';
import type { Timer } from '@/lib/records/time';

import { formatDuration } from './digits';

export const LONGEST_SEC = 100 * 3600 - 1;
const JUST_ENDED_MS = 10 * 60_000;

export type TimerChange = (timer: Timer, now: number) => Timer;

export const isRunning = ({ state }: Timer): boolean => state === 'running';

/** In epoch ms, for a timer that is running or done. */
export const endOf = ({ endsAt }: Timer): number => (endsAt === null ? 0 : Date.parse(endsAt));

export const isDue = (timer: Timer, now: number): boolean => isRunning(timer) && endOf(timer) <= now;

export const stateAt = (timer: Timer, now: number): Timer['state'] =>
  isDue(timer, now) ? 'done' : timer.state;

export const hasJustEnded = (timer: Timer, now: number): boolean =>
  stateAt(timer, now) === 'done' && now - endOf(timer) < JUST_ENDED_MS;

export const remainingMs = (timer: Timer, now: number): number =>
  Math.max(0, isRunning(timer) ? endOf(timer) - now : Math.round(timer.remainingSec * 1000));

export const fractionLeft = (timer: Timer, now: number): number =>
  clamp(remainingMs(timer, now) / 1000 / (timer.durationSec + timer.addedSec), 0, 1);

export const renamed = (timer: Timer, label: string): Timer => ({
  ...timer,
  label: label.trim() || `${formatDuration(timer.durationSec)} timer`,
});

export const newTimer = (id: string, durationSec: number, label = ''): Timer =>
  renamed(
    {
      id,
      label,
      durationSec,
      addedSec: 0,
      remainingSec: durationSec,
      state: 'idle',
      endsAt: null,
      alarmAt: null,
    },
    label,
  );

const runningFor = (timer: Timer, ms: number, now: number): Timer => ({
  ...timer,
  state: 'running',
  remainingSec: ms / 1000,
  endsAt: new Date(now + ms).toISOString(),
});

export const restarted: TimerChange = (timer, now) =>
  runningFor({ ...timer, addedSec: 0 }, timer.durationSec * 1000, now);

export const resumed: TimerChange = (timer, now) =>
  timer.state === 'paused' || timer.state === 'idle'
    ? runningFor(timer, remainingMs(timer, now), now)
    : timer;

export const paused: TimerChange = (timer, now) =>
  stateAt(timer, now) === 'running'
    ? { ...timer, state: 'paused', remainingSec: remainingMs(timer, now) / 1000, endsAt: null }
    : timer;

/** A timer that is done runs again for that minute. */
export const withExtraMinute: TimerChange = (timer, now) => {
  const ms = Math.min(remainingMs(timer, now) + 60_000, LONGEST_SEC * 1000);
  const longer = { ...timer, addedSec: timer.addedSec + 60, remainingSec: ms / 1000 };
  return isRunning(timer) || timer.state === 'done' ? runningFor(longer, ms, now) : longer;
};

export const finished = (timer: Timer): Timer => ({ ...timer, state: 'done', remainingSec: 0 });

export const withoutAlarm = (timer: Timer): Timer => ({ ...timer, alarmAt: null });

/** Puts a timer first, in place of any finished one just like it, so that a daily preset leaves no pile. */
export const withTimer = (all: Timer[], timer: Timer): Timer[] => [
  timer,
  ...all.filter(
    ({ state, label, durationSec }) =>
      state !== 'done' || label !== timer.label || durationSec !== timer.durationSec,
  ),
];

export function changeTimer(timers: Cell<Timer[]>, id: string, change: TimerChange): void {
  void timers.update((all) => all.map((timer) => (timer.id === id ? change(timer, Date.now()) : timer)));
}
