import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useLook } from '@/context/look';
import { steps } from '@/lib/drawing';
import type { Watchable } from '@/lib/watchable';

import { stressOf, type Metre } from './metre';

const DIAMETERS = { strong: 40, medium: 33, weak: 26 };
/** More dots than this shrink to stay on one line. */
const MOST_AT_FULL_SIZE = 7;

type Sounding = { sounding: Watchable<number | null> };

function Dot({ beat, size, sounding }: Sounding & { beat: number; size: number }): ReactNode {
  const { tw } = useLook();
  const isLit = useStore(sounding, (now) => now === beat);
  return (
    <View
      testID={isLit ? `beat-${beat + 1}` : undefined}
      style={[
        tw('rounded-full border-2', isLit ? 'border-accent bg-accent' : 'border-accent/60 bg-accent/8'),
        { width: size, height: size },
      ]}
    />
  );
}

/** One bar, with larger dots for accented beats. */
export function BeatDots({ metre, sounding }: Sounding & { metre: Metre }): ReactNode {
  const { tw } = useLook();
  const scale = Math.min(1, MOST_AT_FULL_SIZE / metre.beatsPerBar);
  return (
    <View aria-hidden style={[tw('h-10 flex-row items-center justify-center'), { gap: 14 * scale }]}>
      {steps(0, metre.beatsPerBar - 1, 1).map((beat) => (
        <Dot key={beat} beat={beat} size={DIAMETERS[stressOf(beat, metre)] * scale} sounding={sounding} />
      ))}
    </View>
  );
}
