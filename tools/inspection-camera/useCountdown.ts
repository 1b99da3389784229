import { useCallback, useRef, useState } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { useWhileActive } from '@/hooks/useWhileActive';

export type Countdown = { secondsLeft: number | null; start: (seconds: number) => void; cancel: () => void };

/** Calls `onSecond` with each number down to 0. Leaving the screen or the app cancels it. */
export function useCountdown(onSecond: (secondsLeft: number) => void): Countdown {
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const timeouts = useRef<ReturnType<typeof setTimeout>[]>([]);

  const reach = useLatest((left: number) => {
    setSecondsLeft(left > 0 ? left : null);
    onSecond(left);
  });

  const cancel = useCallback(() => {
    timeouts.current.forEach((timeout) => clearTimeout(timeout));
    setSecondsLeft(null);
  }, []);
  useWhileActive(useCallback(() => cancel, [cancel]));

  function start(seconds: number): void {
    cancel();
    timeouts.current = Array.from({ length: seconds }, (_, left) =>
      setTimeout(() => reach(left), (seconds - left) * 1000),
    );
    reach(seconds);
  }

  return { secondsLeft, start, cancel };
}
