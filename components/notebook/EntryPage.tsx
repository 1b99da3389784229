import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { GradientCard } from '@/components/ui/GradientCard';
import { Page, PageBody } from '@/components/ui/Page';
import { goBack, PageHeader } from '@/components/ui/PageHeader';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useRecords } from '@/context/records';
import { formatDay } from '@/lib/dates';
import { NOTE_LIMIT, type NotebookEntry } from '@/lib/records/entry';

import { ConfirmDelete } from './ConfirmDelete';
import { EntryPicture } from './EntryPicture';

export function EntryPage({
  entry,
  startsInNote,
}: {
  entry: NotebookEntry;
  startsInNote: boolean;
}): ReactNode {
  const { notebook } = useRecords();
  const [note, setNote] = useState(entry.note);
  const [isAsking, setIsAsking] = useState(false);
  const tool = toolById(entry.toolId);
  const header = (
    <PageHeader title={tool.name}>
      <IconButton label="Delete entry" icon="trash-outline" tone="danger" onPress={() => setIsAsking(true)} />
    </PageHeader>
  );
  return (
    <Tinted hue={tool.hue}>
      <Page header={header}>
        <PageBody>
          <GradientCard eyebrow={formatDay(new Date(entry.createdAt))}>
            <Text kind="value" tone="white" selectable>
              {entry.headline}
            </Text>
          </GradientCard>
          {entry.text !== null && entry.text !== entry.headline && (
            <Card>
              <Text tone="ink" selectable>
                {entry.text}
              </Text>
            </Card>
          )}
          <EntryPicture entry={entry} />
          <Field
            label="Note"
            multiline
            autoFocus={startsInNote}
            maxLength={NOTE_LIMIT}
            hint={`${note.length}/${NOTE_LIMIT}`}
            value={note}
            onChangeText={(text) => {
              setNote(text);
              void notebook.edit([entry.id], { note: text });
            }}
          />
          {entry.details.length > 0 && (
            <RowGroup>
              {entry.details.map(({ label, value }) => (
                <Row key={label} title={label} hint={value} />
              ))}
            </RowGroup>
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
