import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { COLUMN } from '@/components/ui/column';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useLatest } from '@/hooks/useLatest';
import { useWhileActive } from '@/hooks/useWhileActive';
import { nameOfDay } from '@/lib/dates';
import type { NotebookEntry } from '@/lib/records/entry';

import { EntryRow } from './EntryRow';

type Props = {
  entries: readonly NotebookEntry[];
  /** Scrolls with the list. */
  header?: ReactElement;
  empty?: ReactElement | null;
  renderRow?: (entry: NotebookEntry) => ReactNode;
};

const ROWS_ON_A_PHONE = 7;

const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

/** Entries under the names of their days. Only those near the screen are drawn. */
export function EntryList({ entries, header, empty, renderRow }: Props): ReactNode {
  const { tw } = useLook();
  const [today, setToday] = useState(startOfToday);
  // The app may have been left open overnight.
  useWhileActive(
    useLatest(() => {
      setToday(startOfToday());
      return () => {};
    }),
  );
  const dayOf = (entry: NotebookEntry): string => nameOfDay(new Date(entry.createdAt), new Date(today));
  return (
    <FlatList
      data={entries}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        return (
          <View>
            {(index === 0 || day !== dayOf(entries[index - 1])) && (
              <View style={tw('py-2')}>
                <SectionLabel>{day}</SectionLabel>
              </View>
            )}
            {renderRow ? renderRow(item) : <EntryRow entry={item} />}
          </View>
        );
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={ROWS_ON_A_PHONE}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw(COLUMN, 'grow gap-2 p-4')}
    />
  );
}
