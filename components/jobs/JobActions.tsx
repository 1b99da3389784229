import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { goBack } from '@/components/ui/go-back';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { usePush } from '@/hooks/usePush';
import { withCurrent, type Job } from '@/lib/records/jobs';

import { JobNameSheet } from './JobNameSheet';

export function JobActions({ job }: { job: Job }): ReactNode {
  const { tw } = useLook();
  const { jobs, notebook } = useRecords();
  const push = usePush();
  const hasEntries = useStore(notebook, ({ entries }) => entries.length > 0);
  const [asking, setAsking] = useState<'name' | 'delete' | null>(null);
  const stopAsking = (): void => setAsking(null);

  const rename = (name: string): void =>
    void jobs.update((all) => all.map((each) => (each.id === job.id ? { ...each, name } : each)));
  function remove(): void {
    goBack('/notebook');
    void jobs.update((all) => all.filter(({ id }) => id !== job.id));
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="folder-open-outline"
          title="Current job"
          hint={job.isCurrent ? 'New readings are saved here' : 'Turn on to save readings here'}
          isOn={job.isCurrent}
          onChange={(isOn) => void jobs.update((all) => withCurrent(all, isOn ? job.id : null))}
        />
      </RowGroup>
      <View style={tw('flex-row flex-wrap items-center justify-end gap-2')}>
        <Button
          label="Choose entries"
          disabled={!hasEntries}
          onPress={() => push({ pathname: '/jobs/[id]', params: { id: job.id, view: 'choose' } })}
          icon="checkmark-circle-outline"
          fill="outline"
          size="small"
          style={tw('grow')}
        />
        <View style={tw('flex-row gap-2')}>
          <IconButton round label="Rename" icon="pencil-outline" onPress={() => setAsking('name')} />
          <IconButton
            round
            label="Delete job"
            icon="trash-outline"
            tone="danger"
            onPress={() => setAsking('delete')}
          />
        </View>
      </View>
      {asking === 'name' && <JobNameSheet job={job} onName={rename} onClose={stopAsking} />}
      {asking === 'delete' && (
        <Confirm
          title="Delete this job?"
          message="Its entries and photos stay in the notebook."
          action="Delete"
          destructive
          onConfirm={remove}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
