import type { ImageStore } from '@/lib/device/pictures';
import type { Stop } from '@/lib/device/stream';

const holdersOf = new Map<string, Set<Stop>>();

/** Keeps a temporary picture on disk. It is discarded as soon as its last holder lets go. */
export function holdPicture(images: Pick<ImageStore, 'discard'>, uri: string): Stop {
  const holders = holdersOf.get(uri) ?? new Set();
  const release = (): void => {
    if (!holders.delete(release) || holders.size > 0) return;
    holdersOf.delete(uri);
    void images.discard(uri);
  };
  holdersOf.set(uri, holders.add(release));
  return release;
}

export const isHeld = (uri: string): boolean => holdersOf.has(uri);
