import { useCallback, useRef } from 'react';

import { useDevice } from '@/context/device';
import { useHaptics } from '@/hooks/useHaptics';
import { useWhileActive } from '@/hooks/useWhileActive';
import { toneOf } from '@/lib/audio/tone';
import type { Cue, Speaker } from '@/lib/device/speaker';

const SIGNALS = {
  waiting: { hertz: 880, seconds: 0.08, haptic: 'light' },
  soon: { hertz: 1320, seconds: 0.08, haptic: 'heavy' },
  saved: { hertz: 1760, seconds: 0.4, haptic: 'heavy' },
  failed: { hertz: 440, seconds: 0.6, haptic: 'alert' },
} as const;

const loadCues = (speaker: Speaker): Map<string, Cue> =>
  new Map(
    Object.entries(SIGNALS).map(([name, { hertz, seconds }]) => [name, speaker.cue(toneOf(hertz, seconds))]),
  );

/** Tells the user how a snapshot is going when the phone is out of sight. */
export function useSignals(isAudible: boolean): (signal: keyof typeof SIGNALS) => void {
  const { speaker } = useDevice();
  const vibrate = useHaptics();
  const cues = useRef<Map<string, Cue> | null>(null);

  const load = useCallback(() => {
    const loaded = loadCues(speaker);
    cues.current = loaded;
    return () => {
      loaded.forEach((cue) => cue.release());
      cues.current = null;
    };
  }, [speaker]);
  useWhileActive(isAudible ? load : null);

  return (signal) => {
    cues.current?.get(signal)?.play();
    vibrate(SIGNALS[signal].haptic);
  };
}
