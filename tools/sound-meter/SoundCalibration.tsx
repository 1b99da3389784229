import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MeterCalibration } from '@/components/meter/MeterCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import { UNCALIBRATED } from '@/lib/records/calibration';

import { calibrateSound, readDecibels, soundDisplay } from './decibels';
import { TROUBLES, useSound } from './useSound';

const CLIPPED = 'The microphone was clipping. Measure again with a quieter sound.';

export function SoundCalibration(): ReactNode {
  const { mark } = useNumbers();
  const { meter, trouble, isWeighted, hasClipped } = useSound();
  const warning = useStore(trouble, (now) => now && TROUBLES[now]);
  return (
    <MeterCalibration
      storedAs="sound-meter"
      meter={meter}
      display={soundDisplay(UNCALIBRATED.dbOffset, isWeighted)}
      firstStep={`In a steady sound, put the phone beside a meter you trust, set to ${isWeighted ? 'A' : 'Z or C'} weighting.`}
      warning={warning}
      readKnown={(text) => readDecibels(text, mark)}
      findProblem={() => (hasClipped() ? CLIPPED : null)}
      calibrate={(energy, known) => calibrateSound(energy, known, mark)}
    />
  );
}
