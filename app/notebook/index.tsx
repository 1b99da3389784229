import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { JobFolders } from '@/components/jobs/JobFolders';
import { NewJobButton } from '@/components/jobs/NewJobButton';
import { EntryList } from '@/components/notebook/EntryList';
import { ShareButton } from '@/components/notebook/ShareButton';
import { StorageBanner } from '@/components/StorageBanner';
import { Chips } from '@/components/ui/Chips';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Placard } from '@/components/ui/Placard';
import { SearchField } from '@/components/ui/SearchField';
import { CATALOGUE } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { searchEntries } from '@/lib/notebook/search';
import { countOf } from '@/lib/words';

const NOTHING_SAVED = (
  <Placard
    icon="book-outline"
    title="No saved measurements yet."
    hint="Tap Save in any tool, and its reading is kept here."
  />
);
const NOTHING_READ = (
  <Placard
    icon="warning-outline"
    title="No entry could be read"
    hint="What you saved before is still on this phone."
  />
);
const NOTHING_FOUND = (
  <Placard
    icon="search-outline"
    title="No entry matches"
    hint="Search looks in readings, notes, recognised text and the names of tools and jobs."
  />
);

export default function NotebookRoute(): ReactNode {
  const { tw } = useLook();
  const records = useRecords();
  const { entries, isLoaded, faults } = useStore(records.notebook);
  const jobs = useStore(records.jobs);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [wanted, setWanted] = useState('all');

  const used = new Set<string>(entries.map(({ toolId }) => toolId));
  const filter = used.has(wanted) ? wanted : 'all';
  const filters = CATALOGUE.filter(({ id }) => used.has(id)).map(({ id, name }) => ({
    value: id as string,
    label: name,
  }));
  const ofTool = filter === 'all' ? entries : entries.filter(({ toolId }) => toolId === filter);
  const shown = searchEntries(ofTool, jobs, query);
  // A notebook that could not be read is not an empty one.
  const withoutEntries = faults.length === 0 ? NOTHING_SAVED : NOTHING_READ;
  const empty = entries.length > 0 ? NOTHING_FOUND : withoutEntries;

  const header = (
    <PageHeader title="Notebook">
      {isLoaded && shown.length > 0 && (
        <ShareButton title={countOf(shown.length, 'notebook entry', 'notebook entries')} entries={shown} />
      )}
      <NewJobButton />
    </PageHeader>
  );
  const finders = (
    <View style={tw('gap-3')}>
      <StorageBanner />
      {entries.length > 0 && (
        <>
          <SearchField label="Search the notebook" value={typed} onChangeText={setTyped} />
          <Chips
            label="Filter by tool"
            options={[{ value: 'all', label: 'All' }, ...filters]}
            value={filter}
            onChange={setWanted}
          />
        </>
      )}
      {jobs.length > 0 && query === '' && <JobFolders jobs={jobs} entries={entries} />}
    </View>
  );
  return (
    <Page header={header}>
      <EntryList entries={shown} header={finders} empty={isLoaded ? empty : null} />
    </Page>
  );
}
