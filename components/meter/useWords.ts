import { useStore } from 'zustand';

import { shownValue } from '@/lib/meter/display';
import type { MeterProps } from '@/lib/meter/meter';
import { wordsFor, type Bands } from '@/lib/meter/scale';

/** The words for the reading on screen, or null if there is none. Call it from a leaf. */
export function useWords({ meter, display }: MeterProps, bands: Bands): string | null {
  return useStore(meter.live, ({ latest }) =>
    latest === null ? null : wordsFor(bands, shownValue(display, latest)),
  );
}
