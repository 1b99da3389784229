import * as v from 'valibot';

import { finite, timestamp, wholeBetween } from './fields';
import { fieldsOf, listOf, wholeOf } from './format';

export const SLOWEST_BPM = 20;
export const FASTEST_BPM = 300;

const TimerSchema = v.object({
  id: v.string(),
  label: v.string(),
  durationSec: finite,
  /** What has been added to this run. A restart drops it. */
  addedSec: finite,
  /** As of the last change. While it runs, `endsAt` says what is left. */
  remainingSec: finite,
  state: v.picklist(['idle', 'running', 'paused', 'done']),
  endsAt: v.nullable(timestamp),
  /** The `endsAt` for which the phone accepted a notification. */
  alarmAt: v.nullable(timestamp),
});

const StopwatchSchema = v.object({
  state: v.picklist(['idle', 'running', 'paused']),
  startedAt: finite,
  /** The time counted before `startedAt`. */
  elapsedMs: finite,
  /** The length of each lap in ms, oldest first. */
  laps: v.array(finite),
});

const MetronomeSchema = v.object({
  bpm: wholeBetween(SLOWEST_BPM, FASTEST_BPM),
  beatsPerBar: wholeBetween(2, 12),
  accent: v.boolean(),
  clicksPerBeat: wholeBetween(1, 4),
  vibrates: v.boolean(),
});

export type Timer = v.InferOutput<typeof TimerSchema>;
export type StopwatchState = v.InferOutput<typeof StopwatchSchema>;
export type MetronomeSettings = v.InferOutput<typeof MetronomeSchema>;

export const timersChecker = listOf(TimerSchema);
export const stopwatchChecker = wholeOf(StopwatchSchema, {
  state: 'idle',
  startedAt: 0,
  elapsedMs: 0,
  laps: [],
});
export const metronomeChecker = fieldsOf(MetronomeSchema, {
  bpm: 120,
  beatsPerBar: 4,
  accent: true,
  clicksPerBeat: 1,
  vibrates: false,
});
