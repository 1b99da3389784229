import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import { useHaptics } from '@/hooks/useHaptics';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { Watchable } from '@/lib/watchable';

import { stressOf } from './metre';
import { playRhythm } from './player';

type Playback = { isPlaying: boolean; toggle: () => void; sounding: Watchable<number | null> };

/** Leaving the screen or the app stops it for good, so that coming back is silent. */
export function usePlayback(): Playback {
  const { speaker, foreground } = useDevice();
  const { metronome } = useRecords();
  const toaster = useToaster();
  const vibrate = useHaptics();
  const [isPlaying, setIsPlaying] = useState(false);
  const [sounding] = useState(() => createStore<number | null>(() => null));

  const play = useCallback(() => {
    const stop = playRhythm(speaker, metronome, {
      onBeat: (beat) => {
        sounding.setState(beat);
        const settings = metronome.getState();
        if (settings.vibrates) vibrate(stressOf(beat, settings) === 'strong' ? 'heavy' : 'light');
      },
      onHalt: () => {
        setIsPlaying(false);
        if (foreground.isInFront()) toaster.warn('The phone stopped the sound');
      },
    });
    return () => {
      stop();
      sounding.setState(null);
      setIsPlaying(false);
    };
  }, [speaker, foreground, metronome, sounding, toaster, vibrate]);

  useWhileActive(isPlaying ? play : null);
  useKeepAwake(isPlaying);
  return { isPlaying, sounding, toggle: () => setIsPlaying(!isPlaying) };
}
