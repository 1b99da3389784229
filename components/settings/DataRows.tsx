import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Confirm } from '@/components/ui/Confirm';
import { ActionRow, RowGroup } from '@/components/ui/Rows';
import { Tinted } from '@/components/ui/Tinted';
import type { IconName } from '@/constants/icons';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import { countOf } from '@/lib/words';

type EraseRowProps = {
  icon: IconName;
  title: string;
  hint: string;
  warning: string;
  verb: string;
  done: string;
  erase: () => Promise<boolean>;
};

function EraseRow({ warning, verb, done, erase, ...row }: EraseRowProps): ReactNode {
  const toaster = useToaster();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Tinted hue="red">
      <ActionRow danger onPress={() => setIsAsking(true)} {...row} />
      {isAsking && (
        <Confirm
          title={`${row.title}?`}
          message={warning}
          action={verb}
          onConfirm={() => void erase().then((isStored) => isStored && toaster.say(done))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Tinted>
  );
}

export function DataRows(): ReactNode {
  const { calibrations, notebook, clearNotebook } = useRecords();
  const calibrationCount = useStore(calibrations, (all) => all.length);
  const entryCount = useStore(notebook, ({ entries }) => entries.length);
  const isPartlyUnread = useStore(notebook, ({ faults }) => faults.includes('unread'));
  return (
    <RowGroup>
      <EraseRow
        icon="refresh-outline"
        title="Reset all calibrations"
        hint={countOf(calibrationCount, 'calibration')}
        warning="Every tool goes back to the phone’s raw readings."
        verb="Reset"
        done="Calibrations reset"
        erase={() => calibrations.update(() => [])}
      />
      <EraseRow
        icon="trash-outline"
        title="Clear notebook"
        hint={countOf(entryCount, 'entry', 'entries')}
        warning="Every entry, note, photo and job is deleted. This cannot be undone."
        verb="Clear"
        done={isPartlyUnread ? 'Cleared, except for what the phone would not open' : 'Notebook cleared'}
        erase={clearNotebook}
      />
    </RowGroup>
  );
}
