import type { Stop } from '@/lib/device/stream';

import type { PhoneControls } from '../phone/controls';

/** Feeds some of the phone's sensors until it is stopped. */
export type Source = (phone: PhoneControls) => Stop;

/** Evenly spread within ± `size`. */
export const noise = (size: number): number => (Math.random() * 2 - 1) * size;

/** Ticks almost at once, and then at every interval. */
export function every(ms: number, tick: () => void): Stop {
  const first = setTimeout(tick);
  const rest = setInterval(tick, ms);
  return () => {
    clearTimeout(first);
    clearInterval(rest);
  };
}
