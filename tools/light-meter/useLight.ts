import { useCallback, useMemo, useState } from 'react';
import * as v from 'valibot';

import { useCamera, type Camera } from '@/components/camera/useCamera';
import { useMeter } from '@/components/meter/useMeter';
import type { Warning } from '@/components/meter/Verdict';
import { useDevice, useHardware } from '@/context/device';
import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useSamples } from '@/hooks/useSamples';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { Meter } from '@/lib/meter/meter';
import { defineChoicesPerSystem } from '@/lib/records/choices';

import { exposuresOf } from './exposures';
import { LIGHT_UNITS, luxFrom, type LightUnit } from './lux';

const CHOICES = defineChoicesPerSystem(
  'light-meter',
  v.object({ unit: v.picklist(LIGHT_UNITS) }),
  (system) => ({
    unit: system === 'imperial' ? ('fc' as const) : ('lx' as const),
  }),
);

const TICK_MS = 200;
const NO_EXPOSURE = {
  words: 'The camera gives no exposure',
  remark: 'Without it, the light cannot be estimated',
};

export type Light = {
  /** Logs raw lux. */
  meter: Meter;
  /** Null where there is a light sensor. Otherwise it needs a `Viewfinder`. */
  camera: Camera | null;
  warning: Warning | null;
  unit: LightUnit;
  setUnit: (unit: LightUnit) => void;
};

export function useLight(): Light {
  const { light } = useDevice();
  const hasSensor = useHardware().has('light');
  const [system] = useSetting('unitSystem');
  const [{ unit }, choose] = useChoices(CHOICES[system]);
  const [lacksExposure, setLacksExposure] = useState(false);
  const meter = useMeter();
  const camera = useCamera();
  const { session } = camera;
  const isRunning = hasSensor || session !== null;

  useSamples(hasSensor ? light : null, ({ lux }) => meter.add(lux, 0));

  useSamples(
    useMemo(() => session && exposuresOf(session), [session]),
    (exposure) => {
      setLacksExposure(exposure === null);
      if (exposure) meter.add(luxFrom(exposure), 0);
      else meter.interrupt();
    },
  );

  // Neither source reports steadily, so the clock says how long each value lasted.
  const keepTime = useCallback(() => {
    let before = performance.now();
    const tick = setInterval(() => {
      const now = performance.now();
      meter.prolong((now - before) / 1000);
      before = now;
    }, TICK_MS);
    return () => {
      clearInterval(tick);
      meter.interrupt();
    };
  }, [meter]);
  useWhileActive(isRunning ? keepTime : null);

  return {
    meter,
    camera: hasSensor ? null : camera,
    warning: lacksExposure && isRunning ? NO_EXPOSURE : null,
    unit,
    setUnit: (chosen) => choose({ unit: chosen }),
  };
}
