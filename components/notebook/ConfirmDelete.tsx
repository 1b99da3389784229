import type { ReactNode } from 'react';

import { Confirm } from '@/components/ui/Confirm';
import { useRecords } from '@/context/records';
import type { NotebookEntry } from '@/lib/records/entry';

type Props = { entry: NotebookEntry; onDelete?: () => void; onClose: () => void };

export function ConfirmDelete({ entry, onDelete, onClose }: Props): ReactNode {
  const { notebook } = useRecords();
  return (
    <Confirm
      title="Delete this entry?"
      message={`${entry.imageUri ? 'Its photo goes with it. ' : ''}This cannot be undone.`}
      action="Delete"
      destructive
      onConfirm={() => {
        onDelete?.();
        void notebook.remove(entry.id);
      }}
      onClose={onClose}
    />
  );
}
