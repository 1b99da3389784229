import type { StopwatchState } from '@/lib/records/time';

export type StopwatchChange = (watch: StopwatchState, now: number) => StopwatchState;

export const elapsedAt = ({ state, startedAt, elapsedMs }: StopwatchState, now: number): number =>
  elapsedMs + (state === 'running' ? Math.max(0, now - startedAt) : 0);

export const toHundredths = (ms: number): number => Math.floor(ms / 10) * 10;

export const totalOf = (laps: readonly number[]): number => laps.reduce((total, lap) => total + lap, 0);

/** Moves the time so far out of reach of any later change to the phone's clock. */
const banked: StopwatchChange = (watch, now) => ({
  ...watch,
  elapsedMs: elapsedAt(watch, now),
  startedAt: now,
});

export const started: StopwatchChange = (watch, now) => ({ ...banked(watch, now), state: 'running' });

export const paused: StopwatchChange = (watch, now) => ({ ...banked(watch, now), state: 'paused' });

/** Laps end on whole hundredths, so the times shown add up to the total shown. */
export const lapped: StopwatchChange = (watch, now) => ({
  ...banked(watch, now),
  laps: [...watch.laps, toHundredths(elapsedAt(watch, now)) - totalOf(watch.laps)],
});

/** After the clock has been set back, carries on from the last time that was seen. */
export const afterSetBack = (watch: StopwatchState, lastSeen: number, now: number): StopwatchState => ({
  ...banked(watch, lastSeen),
  startedAt: now,
});
