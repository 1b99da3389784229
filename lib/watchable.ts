import type { StoreApi } from 'zustand/vanilla';

/** A value that `useStore` can follow but not set. */
export type Watchable<Value> = Omit<StoreApi<Value>, 'setState'>;
