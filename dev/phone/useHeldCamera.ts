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
    let isMounted = true;
    // A real camera is never ready before its parent's effects have run.
    void Promise.resolve().then(() => {
      if (isMounted && !faultOf(store.getState(), camera)) reportReady();
    });
    return () => {
      isMounted = false;
      unwatch();
      release();
    };
  }, [store, camera]);
}
