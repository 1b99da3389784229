import { router } from 'expo-router';
import { useState } from 'react';

import type { ToolId } from '@/constants/catalogue';
import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import { createSaver } from '@/lib/notebook/saver';
import { holdPicture } from '@/lib/pictures/hold';
import type { Reading } from '@/lib/records/entry';
import { currentJob } from '@/lib/records/jobs';
import type { SaveOutcome } from '@/lib/records/notebook';

/** Saves to the notebook and tells the user how it went. Never rejects. */
export function useSaveReading(toolId: ToolId): (reading: Reading) => Promise<SaveOutcome> {
  const { images } = useDevice();
  const { notebook, jobs } = useRecords();
  const toaster = useToaster();
  const [save] = useState(() => createSaver(notebook));
  return async (reading) => {
    // Leaving the tool just after Save must not delete the picture in the middle of its copy.
    const release = reading.pictureUri ? holdPicture(images, reading.pictureUri) : undefined;
    const job = currentJob(jobs.getState());
    const outcome = await save(reading, { toolId, jobId: job?.id ?? null }).finally(release);
    if (outcome.kind === 'refused') toaster.warn(outcome.why);
    if (outcome.kind === 'stored') {
      const params = { id: outcome.entry.id, focus: 'note' };
      toaster.say(`Saved to ${job?.name ?? 'notebook'}`, {
        label: 'Add note',
        run: () => router.push({ pathname: '/notebook/[id]', params }),
      });
    }
    return outcome;
  };
}
