import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { Close } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useRecords } from '@/context/records';
import { JOB_NAME_LIMIT, readJobName, type Job } from '@/lib/records/jobs';

/** Without `job`, it names a new one. */
type Props = { job?: Job; onName: (name: string) => void; onClose: () => void };

export function JobNameSheet({ job, onName, onClose }: Props): ReactNode {
  const { jobs } = useRecords();
  const [typed, setTyped] = useState(job?.name ?? '');
  const [problem, setProblem] = useState<string | null>(null);

  function submit(close: Close): void {
    const read = readJobName(
      typed,
      jobs.getState().filter(({ id }) => id !== job?.id),
    );
    setProblem(read.problem);
    if (read.problem === null) close(() => onName(read.name));
  }

  return (
    <Sheet title={job ? 'Rename job' : 'New job'} onClose={onClose}>
      {(close) => (
        <>
          <Field
            label="Job name"
            placeholder="Bathroom"
            hint="A job keeps its readings, photos and shopping list together."
            problem={problem}
            autoFocus
            enterKeyHint="done"
            maxLength={JOB_NAME_LIMIT}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(null);
            }}
            onSubmitEditing={() => submit(close)}
          />
          <Button label={job ? 'Rename' : 'Create job'} onPress={() => submit(close)} />
        </>
      )}
    </Sheet>
  );
}
