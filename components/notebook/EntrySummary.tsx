import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/picture/Thumbnail';
import { IconChip } from '@/components/ui/IconChip';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { formatTimeOfDay } from '@/lib/dates';
import type { NotebookEntry } from '@/lib/records/entry';
import { jobById } from '@/lib/records/jobs';

import { useEquivalent } from './useEquivalent';

export const spokenSummary = ({ toolId, headline, note }: NotebookEntry): string =>
  [toolById(toolId).name, headline, note].filter(Boolean).join(', ');

/** What a row of a list says about an entry. `children` sit at its right-hand end. */
export function EntrySummary({ entry, children }: { entry: NotebookEntry; children?: ReactNode }): ReactNode {
  const { tw } = useLook();
  const { uses24HourClock } = useDevice().info;
  const jobName = useStore(useRecords().jobs, (jobs) => jobById(jobs, entry.jobId)?.name);
  const equivalent = useEquivalent(entry);
  const tool = toolById(entry.toolId);
  const time = formatTimeOfDay(new Date(entry.createdAt), uses24HourClock);
  return (
    <View style={tw('flex-row items-center gap-3 p-3')}>
      <Tinted hue={tool.hue}>
        <IconChip icon={tool.icon} />
      </Tinted>
      <View style={tw('flex-1 gap-0.5')}>
        <Text kind="heading" numberOfLines={3}>
          {equivalent ?? entry.headline}
          {equivalent !== null && <Text inline kind="small" tone="quiet">{`  ${entry.headline}`}</Text>}
        </Text>
        {entry.note !== '' && (
          <Text kind="small" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
        <Text kind="caption" numberOfLines={2}>
          {[tool.name, time, jobName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {entry.imageUri !== null && <Thumbnail path={entry.imageUri} size={52} />}
      {children}
    </View>
  );
}
