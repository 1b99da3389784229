import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryList } from '@/components/notebook/EntryList';
import { EntrySummary, spokenSummary } from '@/components/notebook/EntrySummary';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import type { NotebookEntry } from '@/lib/records/entry';

/** The whole notebook, with a tick on each entry that is in the job. */
export function EntryChooser({ jobId }: { jobId: string }): ReactNode {
  const { tw } = useLook();
  const { notebook } = useRecords();
  const { entries } = useStore(notebook);
  // A tick made by mistake is undone by sending the entry back to the job that it came from.
  const [origins] = useState(
    () => new Map(entries.map((entry) => [entry.id, entry.jobId === jobId ? null : entry.jobId])),
  );

  function renderRow(entry: NotebookEntry): ReactNode {
    const isIn = entry.jobId === jobId;
    return (
      <Tappable
        role="checkbox"
        aria-checked={isIn}
        label={spokenSummary(entry)}
        style={tw('rounded-2xl border bg-card', isIn ? 'border-accent' : 'border-outline')}
        onPress={() =>
          void notebook.edit([entry.id], { jobId: isIn ? (origins.get(entry.id) ?? null) : jobId })
        }
      >
        <EntrySummary entry={entry}>
          <Icon
            name={isIn ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            tone={isIn ? 'accent' : 'quiet'}
          />
        </EntrySummary>
      </Tappable>
    );
  }
  return <EntryList entries={entries} renderRow={renderRow} />;
}
