export type KeyValueStore = {
  /** Null for a missing key. A failed read rejects, and must never be taken for a missing one. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};
