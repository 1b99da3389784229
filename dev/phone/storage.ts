import type { KeyValueStore } from '@/lib/device/storage';

type FillableStore = KeyValueStore & { setFull: (isFull: boolean) => void };

/** Adds a switch that makes every `setItem` reject. */
export function withFullSwitch(store: KeyValueStore): FillableStore {
  let isFull = false;
  return {
    getItem: (key) => store.getItem(key),
    setItem: (key, value) =>
      isFull ? Promise.reject(new Error('The simulated storage is full')) : store.setItem(key, value),
    removeItem: (key) => store.removeItem(key),
    getAllKeys: () => store.getAllKeys(),
    setFull(value) {
      isFull = value;
    },
  };
}

export function createMemoryStore(contents: Record<string, string> = {}): FillableStore {
  const items = new Map(Object.entries(contents));
  return withFullSwitch({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  });
}
