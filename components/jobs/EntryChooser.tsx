import { useRef, type ReactNode } from 'react';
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
  const origins = useRef(new Map<string, string | null>());

  function toggle({ id, jobId: from }: NotebookEntry): void {
    if (from !== jobId) origins.current.set(id, from);
    void notebook.edit([id], { jobId: from === jobId ? (origins.current.get(id) ?? null) : jobId });
  }

  function renderRow(entry: NotebookEntry): ReactNode {
    const isIn = entry.jobId === jobId;
    return (
      <Tappable
        role="checkbox"
        aria-checked={isIn}
        label={spokenSummary(entry)}
        style={tw('rounded-2xl border bg-card', isIn ? 'border-accent' : 'border-outline')}
        onPress={() => toggle(entry)}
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
