import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice } from '@/context/device';
import type { Picture } from '@/lib/device/pictures';
import type { Stop } from '@/lib/device/stream';
import { holdPicture } from '@/lib/pictures/hold';

/** State for one temporary picture, which is let go when it is replaced or the component has gone. */
export function useHeldPicture(): [Picture | null, (picture: Picture | null) => void] {
  const { images } = useDevice();
  const [picture, setPicture] = useState<Picture | null>(null);
  const release = useRef<Stop>(null);
  const isGone = useRef(false);

  useEffect(() => {
    isGone.current = false;
    return () => {
      isGone.current = true;
      release.current?.();
    };
  }, []);

  const replace = useCallback(
    (next: Picture | null) => {
      const releaseLast = release.current;
      release.current = next && holdPicture(images, next.uri);
      releaseLast?.();
      if (isGone.current) release.current?.();
      else setPicture(next);
    },
    [images],
  );

  return [picture, replace];
}
