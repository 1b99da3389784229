import { useCallback } from 'react';

import { useDevice } from '@/context/device';
import { toneOf } from '@/lib/audio/tone';

import { useLatest } from './useLatest';
import { useWhileActive } from './useWhileActive';

const POLL_MS = 30;

/** While on, beeps with whatever pause `gapMs` gives at the moment. Null is silence. */
export function useBeeper(isOn: boolean, gapMs: () => number | null): void {
  const { speaker } = useDevice();
  const currentGap = useLatest(gapMs);
  const start = useCallback(() => {
    const cue = speaker.cue(toneOf(1760, 0.05));
    let lastBeep = -Infinity;
    const poll = setInterval(() => {
      const gap = currentGap();
      if (gap === null || performance.now() - lastBeep < gap) return;
      lastBeep = performance.now();
      cue.play();
    }, POLL_MS);
    return () => {
      clearInterval(poll);
      cue.release();
    };
  }, [speaker, currentGap]);
  useWhileActive(isOn ? start : null);
}
