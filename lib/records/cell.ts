import { createStore } from 'zustand/vanilla';

import type { Watchable } from '@/lib/watchable';

import type { WriteQueue } from './queue';
import type { Slot } from './slot';

/** One stored value. A change shows at once, and resolves to whether it was stored. */
export type Cell<Value> = Watchable<Value> & {
  update: (change: (value: Value) => Value) => Promise<boolean>;
};

export function createCell<Value>(slot: Slot<Value>, queue: WriteQueue): Cell<Value> {
  const { setState, ...watchable } = createStore<Value>(() => slot.value);
  const write = (): Promise<void> => slot.write(watchable.getState());
  return {
    ...watchable,
    update: (change) => {
      setState(change, true);
      return queue.submit(write);
    },
  };
}
