import { useEffect, useRef, useState } from 'react';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { useMeter } from '@/components/meter/useMeter';
import { useDevice } from '@/context/device';
import { useBeeper } from '@/hooks/useBeeper';
import { useChoices } from '@/hooks/useChoices';
import { useSamples } from '@/hooks/useSamples';
import type { MotionSample } from '@/lib/device/sensors';
import type { Meter } from '@/lib/meter/meter';
import { defineChoices } from '@/lib/records/choices';
import { magnitude, type Vector } from '@/lib/vector';
import type { Watchable } from '@/lib/watchable';

import { changeFrom, followField, tickGapMs } from './field';

const CHOICES = defineChoices('magnetic-meter', v.object({ ticks: v.boolean() }), { ticks: true });

export type Field = {
  /** Logs the field's strength or, while finding, how far that is from the background. */
  meter: Meter;
  axes: Watchable<Vector | null>;
  isFinding: boolean;
  /** Switching it on, even again, takes the field here as the background. */
  setFinding: (isFinding: boolean) => void;
  ticks: boolean;
  setTicks: (ticks: boolean) => void;
};

export function useField(): Field {
  const { magnetometer } = useDevice();
  const [{ ticks }, choose] = useChoices(CHOICES);
  // Not remembered: the background has to be taken at the wall, not wherever the tool is opened.
  const [isFinding, setIsFinding] = useState(false);
  const meter = useMeter();
  const [axes] = useState(() => createStore<Vector | null>(() => null));
  const latest = useRef<MotionSample | null>(null);
  /** Null until there is a field to take it from. */
  const background = useRef<number | null>(0);

  // The axes change with the main figure, so that they agree with it and share its redraw.
  useEffect(() => meter.live.subscribe(() => axes.setState(latest.current, true)), [axes, meter]);

  function log(field: Vector, lasted: number): void {
    if (background.current === null) background.current = magnitude(field);
    meter.add(changeFrom(background.current, field), lasted);
  }

  useSamples(magnetometer, (sample) => {
    const step = followField(latest.current, sample);
    latest.current = step && step.field;
    if (step) log(step.field, step.lasted);
    else meter.interrupt();
  });

  useBeeper(isFinding && ticks, () => {
    const change = meter.live.getState().latest;
    return change === null ? null : tickGapMs(change);
  });

  return {
    meter,
    axes,
    isFinding,
    setFinding: (finds) => {
      background.current = finds ? null : 0;
      meter.clear();
      if (latest.current) log(latest.current, 0);
      setIsFinding(finds);
    },
    ticks,
    setTicks: (isOn) => choose({ ticks: isOn }),
  };
}
