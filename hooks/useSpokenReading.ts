import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLatest } from './useLatest';
import { useWhileActive } from './useWhileActive';

const PACE_MS = 1500;

/** A changing reading at a pace that can be spoken. It is also announced once each time it settles. */
export function useSpokenReading(reading: string): string {
  const [spoken, setSpoken] = useState(reading);
  const current = useLatest(() => reading);
  useWhileActive(
    useCallback(() => {
      let previous = current();
      let announced = previous;
      const pace = setInterval(() => {
        const now = current();
        if (now === previous && now !== announced) {
          announced = now;
          AccessibilityInfo.announceForAccessibility(now);
        }
        previous = now;
        setSpoken(now);
      }, PACE_MS);
      return () => clearInterval(pace);
    }, [current]),
  );
  return spoken;
}
