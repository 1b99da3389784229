import { useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useLatest } from '@/hooks/useLatest';
import { createLive } from '@/lib/live';
import type { Watchable } from '@/lib/watchable';

export type Movable<Value> = {
  /** Every change, for drawing. */
  exact: Watchable<Value>;
  /** At a pace that can be read, for text. */
  live: Watchable<Value>;
  move: (change: (now: Value) => Value) => void;
  /** The finger has let go. */
  settle: () => void;
};

/** Something that is dragged or nudged. Moving it re-renders nothing but the leaves that read `live`. */
export function useMovable<Value>(first: Value, onSettle?: (value: Value) => void): Movable<Value> {
  const settled = useLatest((value: Value) => onSettle?.(value));
  const [movable] = useState((): Movable<Value> => {
    const exact = createStore(() => first);
    const live = createLive(first);
    exact.subscribe(live.publish);
    return {
      exact,
      live,
      move: (change) => exact.setState(change, true),
      settle: () => settled(exact.getState()),
    };
  });
  return movable;
}
