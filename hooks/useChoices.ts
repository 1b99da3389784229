import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '@/context/records';
import type { Choices } from '@/lib/records/choices';

/** Like `useState`, for what a tool remembers between visits. */
export function useChoices<Value>({ name, read }: Choices<Value>): [Value, (change: Partial<Value>) => void] {
  const { choices } = useRecords();
  const stored = useStore(choices, (all) => all[name]);
  return [
    useMemo(() => read(stored), [read, stored]),
    (change) => void choices.update((all) => ({ ...all, [name]: { ...read(all[name]), ...change } })),
  ];
}
