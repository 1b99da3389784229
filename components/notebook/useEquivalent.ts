import { useSetting } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import { equivalentOf } from '@/lib/notebook/equivalent';
import type { NotebookEntry } from '@/lib/records/entry';

export function useEquivalent(entry: NotebookEntry): string | null {
  const [system] = useSetting('unitSystem');
  return equivalentOf(entry, system, useNumbers().mark);
}
