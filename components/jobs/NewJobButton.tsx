import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import { useWidthForText } from '@/hooks/useFontScale';
import { withCurrent } from '@/lib/records/jobs';

import { JobNameSheet } from './JobNameSheet';

/** In less, at the usual text size, the button's words would crowd out the page's title. */
const WIDTH_FOR_WORDS = 350;

export function NewJobButton(): ReactNode {
  const { newId } = useDevice();
  const { jobs } = useRecords();
  const width = useWidthForText();
  const [isNaming, setIsNaming] = useState(false);

  function create(name: string): void {
    const id = newId();
    void jobs.update((all) => [{ id, name, isCurrent: true }, ...withCurrent(all, null)]);
    router.push(`/jobs/${id}`);
  }

  const button = { label: 'New job', fill: 'soft', onPress: () => setIsNaming(true) } as const;
  return (
    <>
      {width < WIDTH_FOR_WORDS ? (
        <IconButton icon="folder-outline" {...button} />
      ) : (
        <Button icon="add" size="small" {...button} />
      )}
      {isNaming && <JobNameSheet onName={create} onClose={() => setIsNaming(false)} />}
    </>
  );
}
