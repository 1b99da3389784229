import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { EntryRow } from '@/components/notebook/EntryRow';
import { StorageBanner } from '@/components/StorageBanner';
import { Chips } from '@/components/ui/Chips';
import { COLUMN, Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Placard } from '@/components/ui/Placard';
import { CATALOGUE } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';

export default function NotebookRoute(): ReactNode {
  const { tw } = useLook();
  const { entries, isLoaded, faults } = useStore(useRecords().notebook);
  const [wanted, setWanted] = useState('all');
  const used = new Set<string>(entries.map(({ toolId }) => toolId));
  const filter = used.has(wanted) ? wanted : 'all';
  const filters = CATALOGUE.filter(({ id }) => used.has(id)).map(({ id, name }) => ({
    value: id as string,
    label: name,
  }));
  return (
    <Page header={<PageHeader title="Notebook" />}>
      <View style={tw(COLUMN, 'gap-3 px-4 pt-4')}>
        <StorageBanner />
        {used.size > 0 && (
          <Chips
            label="Filter by tool"
            options={[{ value: 'all', label: 'All' }, ...filters]}
            value={filter}
            onChange={setWanted}
          />
        )}
      </View>
      {isLoaded && entries.length === 0 && faults.length === 0 ? (
        <Placard
          icon="book-outline"
          title="No saved measurements yet."
          hint="Tap Save in any tool, and its reading is kept here."
        />
      ) : (
        <FlatList
          data={filter === 'all' ? entries : entries.filter(({ toolId }) => toolId === filter)}
          renderItem={({ item }) => <EntryRow entry={item} />}
          contentContainerStyle={tw(COLUMN, 'gap-2 p-4')}
        />
      )}
    </Page>
  );
}
