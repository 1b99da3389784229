import * as v from 'valibot';

import { finite, timestamp, wholeBetween } from './fields';
import { fieldsOf, listOf, wholeOf } from './format';

const TimerSchema = v.object({
  id: v.string(),
  label: v.string(),
  durationSec: finite,
  remainingSec: finite,
  state: v.picklist(['idle', 'running', 'paused', 'done']),
  endsAt: v.nullable(timestamp),
});

const StopwatchSchema = v.object({
  state: v.picklist(['idle', 'running', 'paused']),
  startedAt: finite,
  elapsedMs: finite,
  laps: v.array(finite),
});

const MetronomeSchema = v.object({
  bpm: wholeBetween(20, 300),
  beatsPerBar: wholeBetween(1, 12),
  accent: v.boolean(),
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
export const metronomeChecker = fieldsOf(MetronomeSchema, { bpm: 120, beatsPerBar: 4, accent: true });
