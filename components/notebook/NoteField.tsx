import { useState, type ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { useRecords } from '@/context/records';
import { NOTE_LIMIT, type NotebookEntry } from '@/lib/records/entry';

/** Stores every key as it is typed, so no way of leaving can lose the note. */
export function NoteField({ entry, autoFocus }: { entry: NotebookEntry; autoFocus: boolean }): ReactNode {
  const { notebook } = useRecords();
  // Held only until it is stored, so that a change made on another screen shows here too.
  const [draft, setDraft] = useState<string | null>(null);
  const note = draft ?? entry.note;
  return (
    <Field
      label="Note"
      placeholder="What was this, and where?"
      multiline
      autoFocus={autoFocus}
      maxLength={NOTE_LIMIT}
      hint={`${note.length}/${NOTE_LIMIT}`}
      value={note}
      onChangeText={(text) => {
        setDraft(text);
        void notebook
          .edit([entry.id], { note: text })
          .then(() => setDraft((newest) => (newest === text ? null : newest)));
      }}
    />
  );
}
