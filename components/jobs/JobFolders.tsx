import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconChip } from '@/components/ui/IconChip';
import { Tappable } from '@/components/ui/Tappable';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { NotebookEntry } from '@/lib/records/entry';
import type { Job } from '@/lib/records/jobs';
import { countOf } from '@/lib/words';

function Folder({ job, count }: { job: Job; count: number }): ReactNode {
  const { tw } = useLook();
  const summary = `${job.isCurrent ? 'Current · ' : ''}${countOf(count, 'entry', 'entries')}`;
  return (
    <Tappable
      label={job.name}
      accessibilityHint={summary}
      style={tw(
        'max-w-76 flex-row items-center gap-2.5 rounded-2xl border bg-card p-2.5 pr-4',
        job.isCurrent ? 'border-accent' : 'border-outline',
      )}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    >
      <IconChip icon={job.isCurrent ? 'folder-open-outline' : 'folder-outline'} small />
      <View style={tw('shrink')}>
        <Text kind="strong" numberOfLines={2}>
          {job.name}
        </Text>
        <Text kind="caption">{summary}</Text>
      </View>
    </Tappable>
  );
}

export function JobFolders({
  jobs,
  entries,
}: {
  jobs: readonly Job[];
  entries: readonly NotebookEntry[];
}): ReactNode {
  const { tw } = useLook();
  const counts = new Map<string | null, number>();
  for (const { jobId } of entries) counts.set(jobId, (counts.get(jobId) ?? 0) + 1);
  return (
    <View style={tw('gap-2')}>
      <SectionLabel>Jobs</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={tw('-mx-4')}
        contentContainerStyle={tw('gap-2 px-4')}
      >
        {jobs.map((job) => (
          <Folder key={job.id} job={job} count={counts.get(job.id) ?? 0} />
        ))}
      </ScrollView>
    </View>
  );
}
