import { useCallback, useMemo, useRef } from 'react';
import * as v from 'valibot';

import { useMeter } from '@/components/meter/useMeter';
import { useDevice } from '@/context/device';
import { useChoices } from '@/hooks/useChoices';
import { useLive } from '@/hooks/useLive';
import { useSamples } from '@/hooks/useSamples';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { Meter } from '@/lib/meter/meter';
import { defineChoices } from '@/lib/records/choices';
import type { Watchable } from '@/lib/watchable';

import { createListener } from './listener';

const CHOICES = defineChoices('sound-meter', v.object({ isWeighted: v.boolean() }), { isWeighted: false });

const WATCH_MS = 1500;
/** Long enough to read the warning about a single bang. */
const CLIP_WARNING_SECONDS = 1.5;

export const TROUBLES = {
  clipping: { words: 'The microphone is clipping', remark: 'The sound is louder than it can measure' },
  silent: { words: 'The microphone gives nothing', remark: 'It may be muted, or in use by another app' },
  paused: { words: 'Paused while the timer rings', remark: 'It carries on when the ringing stops' },
};

type Trouble = keyof typeof TROUBLES;

export type Sound = {
  meter: Meter;
  trouble: Watchable<Trouble | null>;
  /** Since the statistics were last reset. */
  hasClipped: () => boolean;
  isWeighted: boolean;
  setWeighted: (isWeighted: boolean) => void;
};

export function useSound(): Sound {
  const { microphone } = useDevice();
  const [{ isWeighted }, choose] = useChoices(CHOICES);
  const meter = useMeter();
  const trouble = useLive<Trouble | null>(null);
  const listen = useRef(createListener(isWeighted));
  const hasHeard = useRef(false);
  const secondsSinceClip = useRef(Infinity);

  useWhileActive(
    useCallback(() => {
      listen.current = createListener(isWeighted);
      let wasPaused = false;
      const watch = setInterval(() => {
        const isPaused = microphone.isPaused();
        if (isPaused || !hasHeard.current) {
          // A stalled microphone pops again when it is restarted.
          listen.current = createListener(isWeighted);
          meter.interrupt();
          // After a pause it needs a moment to start, which is no fault.
          trouble.publish(isPaused || wasPaused ? 'paused' : 'silent');
        }
        wasPaused = isPaused;
        hasHeard.current = false;
      }, WATCH_MS);
      return () => {
        clearInterval(watch);
        meter.interrupt();
        trouble.publish(null);
      };
    }, [isWeighted, meter, microphone, trouble]),
  );

  useSamples(microphone, (block) => {
    const heard = listen.current(block);
    if (heard.kind === 'silence') meter.interrupt();
    else hasHeard.current = true;
    if (heard.kind !== 'sound') return;
    meter.add(heard.energy, heard.seconds);
    secondsSinceClip.current = heard.isClipped ? 0 : secondsSinceClip.current + heard.seconds;
    trouble.publish(secondsSinceClip.current < CLIP_WARNING_SECONDS ? 'clipping' : null);
  });

  return {
    meter: useMemo(
      () => ({
        ...meter,
        reset: () => {
          if (secondsSinceClip.current > 0) secondsSinceClip.current = Infinity;
          meter.reset();
        },
      }),
      [meter],
    ),
    trouble,
    hasClipped: () => secondsSinceClip.current < Infinity,
    isWeighted,
    setWeighted: (weights) => {
      // At once, so that no block with the old weighting reaches the new statistics.
      listen.current = createListener(weights);
      secondsSinceClip.current = Infinity;
      meter.clear();
      choose({ isWeighted: weights });
    },
  };
}
