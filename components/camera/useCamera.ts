import { useState } from 'react';

import { useHeldPicture } from '@/components/picture/useHeldPicture';
import { useDevice } from '@/context/device';
import { useToaster } from '@/context/toast';
import type { CameraSession } from '@/lib/device/camera';
import type { Picture } from '@/lib/device/pictures';
import { holdPicture } from '@/lib/pictures/hold';

type Limits = Pick<CameraSession, 'maxZoom' | 'exposureRange'>;

export type Camera = {
  /** Null unless the camera is running. */
  session: CameraSession | null;
  /** As last reported, so that controls stay put while the camera is stopped. */
  limits: Limits;
  /** It is running, and not in the middle of a capture. */
  canCapture: boolean;
  /** Lends a picture to `receive` until that settles. Null, after telling the user, if none was taken. */
  capture: <Result>(receive: (picture: Picture) => Result | Promise<Result>) => Promise<Result | null>;
  frozen: Picture | null;
  freeze: () => void;
  /** Freezes on a picture that `capture` has lent. */
  freezeOn: (picture: Picture) => void;
  unfreeze: () => void;
  /** For the viewfinder alone. */
  setSession: (session: CameraSession | null) => void;
};

/** The handle on a `Viewfinder`. No picture that it takes is left behind. */
export function useCamera(): Camera {
  const { images } = useDevice();
  const toaster = useToaster();
  const [session, setSession] = useState<CameraSession | null>(null);
  const [limits, setLimits] = useState<Limits>({ maxZoom: null, exposureRange: null });
  if (session && session !== limits) setLimits(session);
  const [isCapturing, setIsCapturing] = useState(false);
  const [frozen, setFrozen] = useHeldPicture();

  const capture: Camera['capture'] = async (receive) => {
    setIsCapturing(true);
    const picture = await session?.capture().catch(() => null);
    setIsCapturing(false);
    if (!picture) {
      toaster.warn('Could not take the picture');
      return null;
    }
    const release = holdPicture(images, picture.uri);
    return Promise.resolve(picture).then(receive).finally(release);
  };

  return {
    session,
    limits,
    canCapture: session !== null && !isCapturing,
    capture,
    frozen,
    freeze: () => void capture(setFrozen),
    freezeOn: setFrozen,
    unfreeze: () => setFrozen(null),
    setSession,
  };
}
