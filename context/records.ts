import { useStore } from 'zustand';

import type { Records } from '@/lib/records';
import type { Settings } from '@/lib/records/settings';

import { createRequiredContext } from './required';

export const [RecordsContext, useRecords] = createRequiredContext<Records>('records');

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRecords();
  return [
    useStore(settings, (all) => all[name]),
    (value) => void settings.update((all) => ({ ...all, [name]: value })),
  ];
}
