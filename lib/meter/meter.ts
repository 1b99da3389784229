import { createLive } from '@/lib/live';
import type { Watchable } from '@/lib/watchable';

import type { Display } from './display';
import { EMPTY_LOG, record, type Log } from './log';

export type Meter = {
  /** The log as it stands on screen. */
  live: Watchable<Log>;
  add: (value: number, lasted: number) => void;
  /** Counts the latest value as having lasted this much longer. */
  prolong: (seconds: number) => void;
  /** There is no reading for now. The statistics stay. */
  interrupt: () => void;
  /** Starts the statistics again from the latest value. */
  reset: () => void;
  clear: () => void;
};

export type MeterProps = { meter: Meter; display: Display };

export function createMeter(): Meter {
  const live = createLive(EMPTY_LOG);
  let log = EMPTY_LOG;

  function keep(next: Log): void {
    log = next;
    live.publish(next);
  }

  const carryOnto = (base: Log, seconds: number): void =>
    keep(log.latest === null ? base : record(base, log.latest, seconds));

  return {
    live,
    add: (value, lasted) => keep(record(log, value, lasted)),
    prolong: (seconds) => carryOnto(log, seconds),
    interrupt: () => keep(log.latest === null ? log : { ...log, latest: null }),
    reset: () => carryOnto(EMPTY_LOG, 0),
    clear: () => keep(EMPTY_LOG),
  };
}
