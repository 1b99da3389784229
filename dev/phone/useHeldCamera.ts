import { useEffect, useEffectEvent } from 'react';

import { faultOf, hold, watchForFault } from './hardware';
import type { PhoneStore } from './state';

/** Holds a camera while mounted, and reports whether it started. Either one counts as `camera` in use. */
export function useHeldCamera(
  store: PhoneStore,
  camera: 'camera' | 'front-camera',
  onReady: () => void,
  onFault: (error: unknown) => void,
): void {
  const reportReady = useEffectEvent(onReady);
  const reportFault = useEffectEvent(onFault);
  useEffect(() => {
    const release = hold(store, 'camera');
    const unwatch = watchForFault(store, camera, (fault) => reportFault(fault));
    // A real camera is never ready before its view has been drawn.
    const starting = requestAnimationFrame(() => {
      if (!faultOf(store.getState(), camera)) reportReady();
    });
    return () => {
      cancelAnimationFrame(starting);
      unwatch();
      release();
    };
  }, [store, camera]);
}
