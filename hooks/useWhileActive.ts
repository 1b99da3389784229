import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDevice } from '@/context/device';
import type { Stop } from '@/lib/device/stream';

/**
 * The one way to hold hardware: `start` runs only while its screen is focused and the app is in front.
 * It restarts whenever `start` changes, so keep that stable. Null runs nothing.
 */
export function useWhileActive(start: (() => Stop) | null): void {
  const { foreground } = useDevice();
  useFocusEffect(
    useCallback(() => {
      if (!start) return undefined;
      let stop: Stop | null = null;
      // Not through React state: Android halts timers in the background, which could leave the torch lit.
      const follow = (isActive: boolean): void => {
        if (isActive === (stop !== null)) return;
        stop?.();
        stop = isActive ? start() : null;
      };
      follow(foreground.isInFront());
      const stopFollowing = foreground.listen(follow);
      return () => {
        stopFollowing();
        follow(false);
      };
    }, [foreground, start]),
  );
}
