import { useCallback, useId } from 'react';
import { createStore, useStore } from 'zustand';

import { useWhileActive } from '@/hooks/useWhileActive';

const claims = createStore<string[]>(() => []);

/** True for the newest active viewfinder only: on Android, a second camera view would stop both. */
export function useCameraTurn(): boolean {
  const id = useId();
  useWhileActive(
    useCallback(() => {
      claims.setState((all) => [...all, id], true);
      return () => claims.setState((all) => all.filter((claim) => claim !== id), true);
    }, [id]),
  );
  return useStore(claims, (all) => all.at(-1) === id);
}
