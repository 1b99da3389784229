export const TRACE_SECONDS = 30;
const SLOTS_A_SECOND = 5;
export const TRACE_SLOTS = TRACE_SECONDS * SLOTS_A_SECOND;

/**
 * All that a meter remembers, in the same room however long it runs. Its values must be ones that can be
 * averaged, so sound is kept as energy and not as decibels.
 */
export type Log = {
  /** Null while the hardware gives nothing. */
  latest: number | null;
  minimum: number | null;
  average: number | null;
  maximum: number | null;
  seconds: number;
  /** The highest value of each finished slot of time, oldest first. */
  trace: readonly number[];
  slotPeak: number | null;
};

export const EMPTY_LOG: Log = {
  latest: null,
  minimum: null,
  average: null,
  maximum: null,
  seconds: 0,
  trace: [],
  slotPeak: null,
};

// Tenths of a second add up to slightly less than they should.
const slotAt = (seconds: number): number => Math.floor(seconds * SLOTS_A_SECOND + 1e-6);

/** Adds a value that lasted for some seconds, which are its weight in the average. */
export function record(log: Log, value: number, lasted: number): Log {
  const seconds = log.seconds + lasted;
  const average = log.average ?? value;
  const peak = Math.max(log.slotPeak ?? value, value);
  const finished = Math.min(slotAt(seconds) - slotAt(log.seconds), TRACE_SLOTS);
  return {
    latest: value,
    minimum: Math.min(log.minimum ?? value, value),
    average: seconds > 0 ? average + ((value - average) * lasted) / seconds : value,
    maximum: Math.max(log.maximum ?? value, value),
    seconds,
    trace:
      finished > 0 ? log.trace.concat(peak, Array(finished - 1).fill(value)).slice(-TRACE_SLOTS) : log.trace,
    slotPeak: finished > 0 ? null : peak,
  };
}
