import { router } from 'expo-router';

import type { ToolId } from '@/constants/catalogue';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import type { Reading } from '@/lib/records/entry';
import type { SaveOutcome } from '@/lib/records/notebook';

/** Saves to the notebook and tells the user how it went. Never rejects. */
export function useSaveReading(toolId: ToolId): (reading: Reading) => Promise<SaveOutcome> {
  const { notebook } = useRecords();
  const toaster = useToaster();
  return async (reading) => {
    const outcome = await notebook.add(reading, { toolId, jobId: null });
    if (outcome.kind === 'refused') toaster.warn(outcome.why);
    if (outcome.kind === 'stored') {
      const params = { id: outcome.entry.id, focus: 'note' };
      toaster.say('Saved to notebook', {
        label: 'Add note',
        run: () => router.push({ pathname: '/notebook/[id]', params }),
      });
    }
    return outcome;
  };
}
