import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { NotebookEntry } from '@/lib/records/entry';

import { ConfirmDelete } from './ConfirmDelete';
import { EntrySummary, spokenSummary } from './EntrySummary';
import { SwipeToDelete } from './SwipeToDelete';

export function EntryRow({ entry }: { entry: NotebookEntry }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SwipeToDelete
        testID="entry"
        label={spokenSummary(entry)}
        onPress={() => router.navigate(`/notebook/${entry.id}`)}
        onDelete={() => setIsAsking(true)}
      >
        <EntrySummary entry={entry} />
      </SwipeToDelete>
      {isAsking && <ConfirmDelete entry={entry} onClose={() => setIsAsking(false)} />}
    </>
  );
}
