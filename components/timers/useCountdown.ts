import { useStore } from 'zustand';

import { useDevice } from '@/context/device';
import { useClock } from '@/hooks/useClock';
import type { Timer } from '@/lib/records/time';
import { formatCountdown } from '@/lib/timers/digits';
import { statusOf } from '@/lib/timers/status';
import { endOf, fractionLeft, isRunning, remainingMs, stateAt } from '@/lib/timers/timer';

export type Countdown = { state: Timer['state']; digits: string; status: string; fraction: number };

/** What a timer shows, renewed each second while it runs. */
export function useCountdown(timer: Timer): Countdown {
  const { uses24HourClock } = useDevice().info;
  const ticked = useStore(useClock(isRunning(timer) ? endOf(timer) : null));
  // For one frame after a start, the last tick is older than the start itself.
  const now = isRunning(timer)
    ? Math.max(ticked, endOf(timer) - Math.round(timer.remainingSec * 1000))
    : ticked;
  return {
    state: stateAt(timer, now),
    digits: formatCountdown(remainingMs(timer, now)),
    status: statusOf(timer, now, uses24HourClock),
    fraction: fractionLeft(timer, now),
  };
}
