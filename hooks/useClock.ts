import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Watchable } from '@/lib/watchable';

import { useWhileActive } from './useWhileActive';

/**
 * The time in epoch ms, for leaves to read with `useStore`. It is read whenever the screen becomes active,
 * and then at each whole period from `origin`, so that digits turn over on time. A null origin stops the ticking.
 */
export function useClock(origin: number | null, periodMs = 1000): Watchable<number> {
  const [clock] = useState(() => createStore(() => Date.now()));
  useWhileActive(
    useCallback(() => {
      let next: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        const now = Date.now();
        if (origin !== null) {
          const periods = Math.floor((now - origin) / periodMs) + 1;
          next = setTimeout(tick, Math.ceil(origin + periods * periodMs - now));
        }
        clock.setState(now);
      };
      tick();
      return () => clearTimeout(next);
    }, [clock, origin, periodMs]),
  );
  return clock;
}
