import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryPage } from '@/components/notebook/EntryPage';
import { Missing } from '@/components/ui/Missing';
import { useRecords } from '@/context/records';
import { useLastFound } from '@/hooks/useLastFound';

export default function EntryRoute(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const { entries, isLoaded } = useStore(useRecords().notebook);
  const entry = useLastFound(entries.find((candidate) => candidate.id === id));
  if (entry) return <EntryPage key={id} entry={entry} startsInNote={focus === 'note'} />;
  return isLoaded && <Missing />;
}
