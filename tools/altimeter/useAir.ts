import { useRef, useState } from 'react';

import { useDevice, useHardware } from '@/context/device';
import { useLive } from '@/hooks/useLive';
import { usePermission, type PermissionControl } from '@/hooks/usePermission';
import { useSamples } from '@/hooks/useSamples';
import type { PressureSample } from '@/lib/device/sensors';
import type { Watchable } from '@/lib/watchable';

import { smoothPressure, type Air } from './height';

type Barometer = {
  air: Watchable<Air | null>;
  hasBarometer: boolean;
  permission: PermissionControl;
  /** Null unless the sensor has failed. */
  retry: (() => void) | null;
};

export function useAir(): Barometer {
  const { barometer } = useDevice();
  const hasBarometer = useHardware().has('barometer');
  const permission = usePermission('motion', hasBarometer ? 'ask-at-once' : 'ask-later');
  const air = useLive<Air | null>(null);
  const smoothed = useRef<PressureSample | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useSamples(
    hasBarometer && permission.state === 'granted' && !hasFailed ? barometer : null,
    (sample) => {
      if (!(sample.hPa > 0)) return;
      smoothed.current = smoothPressure(smoothed.current, sample);
      air.publish({ ...smoothed.current, at: Date.now() });
    },
    () => {
      air.publish(null);
      setHasFailed(true);
    },
  );
  return { air, hasBarometer, permission, retry: hasFailed ? () => setHasFailed(false) : null };
}
