import { useCallback, useRef } from 'react';

import { useDevice } from '@/context/device';
import { useHaptics } from '@/hooks/useHaptics';
import { useWhileActive } from '@/hooks/useWhileActive';
import { toneOf } from '@/lib/audio/tone';
import type { Cue } from '@/lib/device/speaker';

const SIGNALS = {
  waiting: { hertz: 880, seconds: 0.08, haptic: 'light' },
  soon: { hertz: 1320, seconds: 0.08, haptic: 'heavy' },
  saved: { hertz: 1760, seconds: 0.4, haptic: 'heavy' },
  failed: { hertz: 440, seconds: 0.6, haptic: 'alert' },
} as const;

/** Tells the user how a snapshot is going when the phone is out of sight. */
export function useSignals(isAudible: boolean): (signal: keyof typeof SIGNALS) => void {
  const { speaker } = useDevice();
  const vibrate = useHaptics();
  const cues = useRef(new Map<string, Cue>());

  const load = useCallback(() => {
    const loaded = cues.current;
    for (const [name, { hertz, seconds }] of Object.entries(SIGNALS)) {
      loaded.set(name, speaker.cue(toneOf(hertz, seconds)));
    }
    return () => {
      loaded.forEach((cue) => cue.release());
      loaded.clear();
    };
  }, [speaker]);
  useWhileActive(isAudible ? load : null);

  return (signal) => {
    cues.current.get(signal)?.play();
    vibrate(SIGNALS[signal].haptic);
  };
}
