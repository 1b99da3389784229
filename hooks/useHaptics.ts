import { useCallback } from 'react';

import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import type { Haptic } from '@/lib/device/system';

/** Vibrates, unless the user has switched haptics off. */
export function useHaptics(): (haptic: Haptic) => void {
  const { vibrate } = useDevice();
  const { settings } = useRecords();
  return useCallback(
    (haptic) => {
      if (settings.getState().haptics) vibrate(haptic);
    },
    [vibrate, settings],
  );
}
