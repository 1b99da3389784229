import { useState, type ReactNode } from 'react';

import { JobRow } from '@/components/jobs/JobRow';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/go-back';
import { GradientCard } from '@/components/ui/GradientCard';
import { Page, PageBody } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useDevice } from '@/context/device';
import { formatMoment } from '@/lib/dates';
import { shoppingList } from '@/lib/notebook/shopping';
import { textBeyondHeadline, type NotebookEntry } from '@/lib/records/entry';

import { ConfirmDelete } from './ConfirmDelete';
import { EntryPicture } from './EntryPicture';
import { Facts } from './Facts';
import { Handoffs } from './Handoffs';
import { NoteField } from './NoteField';
import { ShareButton } from './ShareButton';
import { useEquivalent } from './useEquivalent';

const LONGEST_BIG_HEADLINE = 16;

export function EntryPage({
  entry,
  startsInNote,
}: {
  entry: NotebookEntry;
  startsInNote: boolean;
}): ReactNode {
  const { uses24HourClock } = useDevice().info;
  const [isAsking, setIsAsking] = useState(false);
  const equivalent = useEquivalent(entry);
  const tool = toolById(entry.toolId);
  const text = textBeyondHeadline(entry);
  const note = <NoteField entry={entry} autoFocus={startsInNote} />;
  const header = (
    <PageHeader title={tool.name}>
      <ShareButton title={tool.name} entries={[entry]} />
      <IconButton label="Delete entry" icon="trash-outline" tone="danger" onPress={() => setIsAsking(true)} />
    </PageHeader>
  );
  return (
    <Tinted hue={tool.hue}>
      <Page header={header}>
        <PageBody>
          <GradientCard eyebrow={formatMoment(new Date(entry.createdAt), uses24HourClock)}>
            <Text
              kind={entry.headline.length > LONGEST_BIG_HEADLINE ? 'figure' : 'value'}
              tone="white"
              selectable
            >
              {entry.headline}
            </Text>
            {equivalent !== null && (
              <Text kind="heading" tone="white">
                {equivalent}
              </Text>
            )}
          </GradientCard>
          {/* Under a photo, the keyboard would hide it. */}
          {startsInNote && note}
          <EntryPicture entry={entry} />
          <Handoffs entry={entry} />
          {!startsInNote && note}
          <JobRow entry={entry} />
          <Facts title="To buy" facts={shoppingList([entry])} />
          <Facts title="Details" facts={entry.details} />
          {text !== null && (
            <Card>
              <Text tone="ink" selectable>
                {text}
              </Text>
            </Card>
          )}
        </PageBody>
        {isAsking && (
          <ConfirmDelete
            entry={entry}
            onDelete={() => goBack('/notebook')}
            onClose={() => setIsAsking(false)}
          />
        )}
      </Page>
    </Tinted>
  );
}
