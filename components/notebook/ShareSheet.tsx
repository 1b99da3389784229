import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useKeptPicture } from '@/components/picture/useKeptPicture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import { useCopy } from '@/hooks/useCopy';
import { entriesAsCsv } from '@/lib/notebook/csv';
import { entriesAsText, jobAsText } from '@/lib/notebook/text';
import type { NotebookEntry } from '@/lib/records/entry';
import type { Job } from '@/lib/records/jobs';

// Android passes text between apps through a 1 MB buffer, at two bytes a character and twice for a share.
const MOST_SHARED = 100_000;
const MOST_COPIED = 400_000;
const PREVIEWED = 600;

const FORMATS = [
  { value: 'text', label: 'Text' },
  { value: 'csv', label: 'CSV' },
];

export type Shareable = { title: string; entries: readonly NotebookEntry[]; job?: Job };

export function ShareSheet({ title, entries, job, onClose }: Shareable & { onClose: () => void }): ReactNode {
  const { tw } = useLook();
  const { sharing, info } = useDevice();
  const toaster = useToaster();
  const copy = useCopy();
  const jobs = useStore(useRecords().jobs);
  const photo = useKeptPicture(entries.length === 1 ? entries[0].imageUri : null);
  const [format, setFormat] = useState('text');

  function write(): string {
    if (format === 'csv') return entriesAsCsv(entries, jobs);
    return job
      ? jobAsText(job, entries, info.uses24HourClock)
      : entriesAsText(entries, jobs, info.uses24HourClock);
  }
  const text = write();
  const canShare = text.length <= MOST_SHARED;
  const canCopy = text.length <= MOST_COPIED;
  const warn = (): void => toaster.warn('Could not share');

  return (
    <Sheet title={title} onClose={onClose}>
      {(close) => (
        <>
          <Segments label="Format" options={FORMATS} value={format} onChange={setFormat} />
          <Card style={tw('min-h-44')}>
            <Text kind="small" numberOfLines={8}>
              {text.slice(0, PREVIEWED)}
            </Text>
          </Card>
          {!canShare && (
            <Notice kind="warning" title={`Too much to ${canCopy ? 'share' : 'copy or share'} at once`}>
              {`${canCopy ? 'Copy it instead, or send' : 'Send'} fewer entries: open one job, or narrow the notebook by tool or by searching.`}
            </Notice>
          )}
          <View style={tw('flex-row flex-wrap gap-2')}>
            <Button
              label="Copy"
              icon="copy-outline"
              fill="soft"
              style={tw('grow')}
              disabled={!canCopy}
              onPress={() => close(() => copy(text))}
            />
            <Button
              label="Share"
              icon="share-outline"
              style={tw('grow')}
              disabled={!canShare}
              onPress={() => close(() => void sharing.shareText(text, title).catch(warn))}
            />
          </View>
          {typeof photo === 'string' && (
            <Button
              label="Share photo"
              icon="image-outline"
              fill="outline"
              onPress={() => close(() => void sharing.sharePicture(photo).catch(warn))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
