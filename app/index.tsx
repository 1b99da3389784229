import { useState, type ReactNode } from 'react';

import { HomeBar } from '@/components/home/HomeBar';
import type { SearchProps } from '@/components/home/SearchResults';
import { Shelves } from '@/components/home/Shelves';
import { StorageBanner } from '@/components/StorageBanner';
import { Page, PageBody } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { useLook } from '@/context/look';

/** Search brings the unit table with it, so its code runs at the first key and not at launch. */
function Results(props: SearchProps): ReactNode {
  const { SearchResults } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import() would make the first key wait.
    require('@/components/home/SearchResults') as typeof import('@/components/home/SearchResults');
  return <SearchResults {...props} />;
}

export default function HomeRoute(): ReactNode {
  const { tw } = useLook();
  const [query, setQuery] = useState('');
  return (
    <Page plain header={<HomeBar />}>
      <PageBody contentContainerStyle={tw('max-w-[1200px]')}>
        <StorageBanner />
        <SearchField
          testID="search"
          label="Search tools or convert units"
          placeholder="Search tools, or try 5 ft to cm"
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() === '' ? <Shelves /> : <Results query={query} onAsk={setQuery} />}
      </PageBody>
    </Page>
  );
}
