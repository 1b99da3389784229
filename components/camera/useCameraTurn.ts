import { useCallback, useId } from 'react';
import { useStore } from 'zustand';

import { useWhileActive } from '@/hooks/useWhileActive';
import { createTurns } from '@/lib/turns';

const turns = createTurns();

/** True for the newest active viewfinder only: on Android, a second camera view would stop both. */
export function useCameraTurn(): boolean {
  const id = useId();
  useWhileActive(useCallback(() => turns.claim(id), [id]));
  return useStore(turns, (newest) => newest === id);
}
