import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import { withCurrent } from '@/lib/records/jobs';

import { JobNameSheet } from './JobNameSheet';

export function NewJobButton(): ReactNode {
  const { newId } = useDevice();
  const { jobs } = useRecords();
  const [isNaming, setIsNaming] = useState(false);

  function create(name: string): void {
    const id = newId();
    void jobs.update((all) => [{ id, name, isCurrent: true }, ...withCurrent(all, null)]);
    router.push(`/jobs/${id}`);
  }

  return (
    <>
      <Button label="New job" icon="add" fill="soft" size="small" onPress={() => setIsNaming(true)} />
      {isNaming && <JobNameSheet onName={create} onClose={() => setIsNaming(false)} />}
    </>
  );
}
