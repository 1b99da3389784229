import { ringSound } from '@/lib/audio/ring';
import type { Device } from '@/lib/device';
import type { Stop } from '@/lib/device/stream';

const RING_MS = 60_000;
const BUZZ_EVERY_MS = 1200;

type Bell = { ring: () => void; hush: Stop };

/** Rings for a minute unless hushed. It always vibrates, as the volume may be down. */
export function createBell({ speaker, vibrate, keepAwake }: Device): Bell {
  const stops: Stop[] = [];
  const hush = (): void => stops.splice(0).forEach((stop) => stop());

  function ring(): void {
    hush();
    vibrate('alert');
    const buzzing = setInterval(() => vibrate('alert'), BUZZ_EVERY_MS);
    const limit = setTimeout(hush, RING_MS);
    stops.push(keepAwake(), () => {
      clearInterval(buzzing);
      clearTimeout(limit);
    });
    stops.push(speaker.loop(ringSound()).stop);
  }

  return { ring, hush };
}
