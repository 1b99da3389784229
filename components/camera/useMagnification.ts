import { useNumbers } from '@/hooks/useNumbers';

import type { Camera } from './useCamera';

/** Such as "2.0×". Null where the camera does not say how far it zooms. */
export function useMagnification({ limits: { maxZoom } }: Camera, zoom: number): string | null {
  const { fixed } = useNumbers();
  return maxZoom === null ? null : `${fixed(maxZoom ** zoom, 1)}×`;
}
