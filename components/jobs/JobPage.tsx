import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EntryList } from '@/components/notebook/EntryList';
import { Facts } from '@/components/notebook/Facts';
import { ShareButton } from '@/components/notebook/ShareButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Placard } from '@/components/ui/Placard';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { shoppingList } from '@/lib/notebook/shopping';
import type { Job } from '@/lib/records/jobs';

import { JobActions } from './JobActions';
import { JobPhotos } from './JobPhotos';

export function JobPage({ job }: { job: Job }): ReactNode {
  const { tw } = useLook();
  const { entries: all, isLoaded } = useStore(useRecords().notebook);
  const entries = isLoaded ? all.filter(({ jobId }) => jobId === job.id) : [];
  const header = (
    <PageHeader title={job.name}>
      {entries.length > 0 && <ShareButton title={job.name} job={job} entries={entries} />}
    </PageHeader>
  );
  const overview = (
    <View style={tw('gap-3')}>
      <JobActions job={job} />
      <Facts title="Shopping list" facts={shoppingList(entries)} />
      <JobPhotos entries={entries} />
    </View>
  );
  const empty = (
    <Placard
      icon="folder-open-outline"
      title="Nothing in this job yet"
      hint="Save readings and photos from any tool. Paint, tiles and concrete add up to one shopping list."
      action={{ label: 'Open a tool', onPress: () => router.dismissTo('/') }}
    />
  );
  return (
    <Page header={header}>
      <EntryList entries={entries} header={overview} empty={isLoaded ? empty : null} />
    </Page>
  );
}
