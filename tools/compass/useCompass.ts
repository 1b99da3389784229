import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { useCalibration } from '@/hooks/useCalibration';
import { useChoices } from '@/hooks/useChoices';
import { useHaptics } from '@/hooks/useHaptics';
import { wholeBearing } from '@/lib/bearing';
import { defineChoices } from '@/lib/records/choices';
import { finite } from '@/lib/records/fields';

import { turnTowards } from './course';
import { useHeading, type LiveHeading } from './useHeading';
import { useNorth, type North } from './useNorth';

/** A walker's sway must not set off the tick again. */
const TICK_AGAIN_DEG = 10;

/** Kept as magnetic, so that it points the same way whichever north is shown. */
const LOCK = defineChoices('compass.lock', v.object({ magnetic: v.nullable(finite) }), { magnetic: null });

export type CompassState = {
  live: LiveHeading;
  north: North;
  /** The sensed heading at every sample, and the degrees that turn it into the one shown. */
  sensed: SharedValue<number>;
  correction: number;
  /** The whole degrees on screen. */
  heading: () => number | null;
  locked: number | null;
  toggleLock: () => void;
};

export function useCompass(): CompassState {
  const north = useNorth();
  const vibrate = useHaptics();
  const correction = useCalibration('compass').corrections.headingOffsetDeg + north.shift;
  const [{ magnetic }, lock] = useChoices(LOCK);
  const locked = magnetic === null ? null : wholeBearing(magnetic + north.shift);
  const sensed = useSharedValue(0);
  const mayTick = useRef(false);

  const live = useHeading(north.natural, (degrees) => {
    sensed.set(degrees);
    if (locked === null) return;
    const turn = turnTowards(locked, degrees + correction);
    if (!turn && mayTick.current) vibrate('light');
    mayTick.current = turn !== null && (mayTick.current || turn.degrees > TICK_AGAIN_DEG);
  });

  function heading(): number | null {
    const degrees = live.getState()?.heading ?? null;
    return degrees === null ? null : wholeBearing(degrees + correction);
  }

  function toggleLock(): void {
    const bearing = locked === null ? heading() : null;
    lock({ magnetic: bearing === null ? null : bearing - north.shift });
  }

  return { live, north, sensed, correction, heading, locked, toggleLock };
}

/** Redraws its caller only when the whole degree changes. */
export const useShownHeading = ({ live, heading }: CompassState): number | null => useStore(live, heading);

export const useHasHeading = ({ live, heading }: CompassState): boolean =>
  useStore(live, () => heading() !== null);
