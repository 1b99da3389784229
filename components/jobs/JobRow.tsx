import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chips } from '@/components/ui/Chips';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import type { NotebookEntry } from '@/lib/records/entry';
import { jobById } from '@/lib/records/jobs';

/** Moves an entry between jobs. Someone who has made none sees nothing. */
export function JobRow({ entry }: { entry: NotebookEntry }): ReactNode {
  const { tw } = useLook();
  const { jobs, notebook } = useRecords();
  const all = useStore(jobs);
  if (all.length === 0) return null;
  return (
    <View style={tw('gap-1.5')}>
      <SectionLabel>Job</SectionLabel>
      <Chips
        label="Job"
        options={[{ value: '', label: 'No job' }, ...all.map(({ id, name }) => ({ value: id, label: name }))]}
        value={jobById(all, entry.jobId)?.id ?? ''}
        onChange={(id) => void notebook.edit([entry.id], { jobId: id || null })}
      />
    </View>
  );
}
