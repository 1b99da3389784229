import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/context/records';
import type { Fault } from '@/lib/records/slot';

const EXPLANATIONS: Record<Fault, string> = {
  damaged: 'some of it is damaged. That part is kept aside, and the rest is as you left it.',
  newer: 'a newer version of Pocketwright saved it. It is kept aside, untouched.',
  unread: 'the phone would not open it. It is untouched; restart the app to try again.',
};

/** Tells the user about stored data that could not be read at launch. */
export function StorageBanner(): ReactNode {
  const records = useRecords();
  const notebookFaults = useStore(records.notebook, ({ faults }) => faults);
  const isDismissed = useStore(records.isTidied);
  const faults = [
    ...[...new Set(notebookFaults)].map((fault) => ({ key: 'notebook', fault })),
    ...records.faults,
  ];
  if (isDismissed || faults.length === 0) return null;
  return (
    <Notice
      kind="warning"
      title="Some saved data could not be read"
      action={{ label: 'Dismiss', onPress: () => void records.tidy() }}
    >
      {faults.map(({ key, fault }) => `Your ${key} data: ${EXPLANATIONS[fault]}`).join('\n')}
    </Notice>
  );
}
