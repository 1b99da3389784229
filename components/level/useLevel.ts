import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import * as v from 'valibot';

import { useDevice } from '@/context/device';
import { useBeeper } from '@/hooks/useBeeper';
import { useCalibration } from '@/hooks/useCalibration';
import { useChoices } from '@/hooks/useChoices';
import { useHaptics } from '@/hooks/useHaptics';
import { useLive } from '@/hooks/useLive';
import { useSamples } from '@/hooks/useSamples';
import type { MotionSample } from '@/lib/device/sensors';
import {
  LEVEL_CALIBRATION,
  offsetOf,
  rawTilt,
  readTilt,
  type Face,
  type LevelReading,
  type Tilt,
} from '@/lib/level/tilt';
import type { Live } from '@/lib/live';
import { defineChoices } from '@/lib/records/choices';
import { calibratedDetail, type Detail } from '@/lib/records/entry';
import { smooth } from '@/lib/smoothing';
import type { Vector } from '@/lib/vector';

/** The tick shakes the sensor, so the next one waits until the phone has clearly left level. */
const TICK_AGAIN_STRAY = 2;

const CHOICES = defineChoices('levels', v.object({ beeps: v.boolean() }), { beeps: false });

/** Degrees from where the user wants to be, on each axis. */
export type Miss = { x: number; y: number };

export type Level = {
  live: Live<LevelReading | null>;
  miss: SharedValue<Miss>;
  isHeld: boolean;
  setHeld: (isHeld: boolean) => void;
  isZeroed: boolean;
  setZeroed: (isZeroed: boolean) => void;
  beeps: boolean;
  setBeeps: (beeps: boolean) => void;
  /** What a saved reading needs for it to be trusted later. */
  detailsOf: (reading: LevelReading) => Detail[];
};

type Options = {
  findFace: (up: Vector, previous?: Face) => Face;
  missOf: (tilt: Tilt) => Miss;
  /** The miss as a multiple of its tolerance, so that up to 1 is green. */
  strayOf: (tilt: Tilt) => number;
};

const beepGapMs = (stray: number): number => (stray <= 1 ? 110 : Math.min(1200, 180 + stray * 90));

/** What both levels do with the accelerometer. */
export function useLevel({ findFace, missOf, strayOf }: Options): Level {
  const { accelerometer } = useDevice();
  const { corrections } = useCalibration(LEVEL_CALIBRATION);
  const [{ beeps }, choose] = useChoices(CHOICES);
  const vibrate = useHaptics();
  const live = useLive<LevelReading | null>(null);
  const miss = useSharedValue<Miss>({ x: 0, y: 0 });
  const latest = useRef<{ up: MotionSample; face: Face } | null>(null);
  const mayTick = useRef(true);
  const [isHeld, setIsHeld] = useState(false);
  const [zero, setZero] = useState<Tilt | null>(null);

  useSamples(accelerometer, (sample) => {
    const up = smooth(latest.current?.up ?? null, sample);
    const face = findFace(up, latest.current?.face);
    latest.current = { up, face };
    if (isHeld && live.getState()) return;

    const reading = readTilt(up, face, corrections, zero);
    const { x, y } = missOf(reading);
    live.publish(reading);
    miss.set({ x, y });

    const stray = strayOf(reading);
    if (stray > TICK_AGAIN_STRAY) mayTick.current = true;
    if (mayTick.current && stray <= 1) {
      mayTick.current = false;
      vibrate('light');
    }
  });

  useBeeper(beeps && !isHeld, () => {
    const reading = live.getState();
    return reading && beepGapMs(strayOf(reading));
  });

  return {
    live,
    miss,
    isHeld,
    setHeld: (holds) => {
      // Drops a newer reading that has not been drawn yet.
      live.publish(live.getState());
      setIsHeld(holds);
    },
    isZeroed: zero !== null,
    setZeroed: (zeroes) =>
      setZero(zeroes && latest.current ? rawTilt(latest.current.up, latest.current.face) : null),
    beeps,
    setBeeps: (isOn) => choose({ beeps: isOn }),
    detailsOf: ({ face, isRelative }) => [
      { label: 'Measured from', value: isRelative ? 'Your own zero' : 'Level' },
      calibratedDetail(offsetOf(face, corrections) !== null),
    ],
  };
}
