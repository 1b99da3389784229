import type { KeyValueStore } from '@/lib/device/storage';

import { decode, encode, type Checker } from './format';

/** `unread` means that the read itself failed, so nobody knows what the key holds. */
export type Fault = 'damaged' | 'newer' | 'unread';

/** One storage key as it was found at launch, and the only way to write to it. */
export type Slot<Value> = {
  value: Value;
  fault: Fault | null;
  /** Null removes the key. */
  write: (value: Value | null) => Promise<void>;
  /** Lets the next write replace what could not be used, without keeping it aside. */
  giveUp: () => void;
};

export type SlotStorage = { storage: KeyValueStore; newId: () => string };

/** The keys that hold what was kept aside from the key `name`, or from its continuations. */
export const keysAside = (keys: readonly string[], name: string): string[] =>
  keys.filter((key) => key.startsWith(`aside.${name}.`));

export function unreadSlot<Value>(key: string, value: Value): Slot<Value> {
  const write = (): Promise<void> => Promise.reject(new Error(`"${key}" was not read, so it is left alone`));
  return { value, fault: 'unread', write, giveUp: () => {} };
}

/** The slot for a key that holds `text`, or nothing. */
export function slotHolding<Value>(
  { storage, newId }: SlotStorage,
  key: string,
  text: string | null,
  checker: Checker<Value>,
): Slot<Value> {
  const found = text === null ? { value: checker.empty, fault: null, aside: null } : decode(text, checker);
  let { aside } = found;
  return {
    value: found.value,
    fault: found.fault,
    write: async (value) => {
      if (aside !== null) await storage.setItem(`aside.${key}.${newId()}`, aside);
      aside = null;
      await (value === null ? storage.removeItem(key) : storage.setItem(key, encode(value)));
    },
    giveUp: () => {
      aside = null;
    },
  };
}

export function openSlot<Value>(
  device: SlotStorage,
  key: string,
  checker: Checker<Value>,
): Promise<Slot<Value>> {
  return device.storage.getItem(key).then(
    (text) => slotHolding(device, key, text, checker),
    () => unreadSlot(key, checker.empty),
  );
}
