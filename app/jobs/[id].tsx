import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryChooser } from '@/components/jobs/EntryChooser';
import { JobPage } from '@/components/jobs/JobPage';
import { Missing } from '@/components/ui/Missing';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useRecords } from '@/context/records';
import { useLastFound } from '@/hooks/useLastFound';
import { jobById } from '@/lib/records/jobs';

export default function JobRoute(): ReactNode {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  const job = useLastFound(useStore(useRecords().jobs, (jobs) => jobById(jobs, id)));
  if (!job) return <Missing />;
  if (view !== 'choose') return <JobPage job={job} />;
  return (
    <Page header={<PageHeader title={`Entries in ${job.name}`} />}>
      <EntryChooser jobId={job.id} />
    </Page>
  );
}
