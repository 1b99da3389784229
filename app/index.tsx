/* eslint-disable @typescript-eslint/no-require-imports -- This code stays out of the launch, and an import() would make a key wait. */
import { useEffect, useState, type ReactNode } from 'react';

import { HomeBar } from '@/components/home/HomeBar';
import type { SearchProps } from '@/components/home/SearchResults';
import { Shelves } from '@/components/home/Shelves';
import { StorageBanner } from '@/components/StorageBanner';
import { Page, PageBody } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { useLook } from '@/context/look';
import { TOOL_MODULES } from '@/tools/modules';

/** Even a slow phone has drawn Home by then, and no thumb has reached it. */
const LULL_MS = 600;

type Search = typeof import('@/components/home/SearchResults');

const loadSearch = (): Search => require('@/components/home/SearchResults') as Search;

/** Search, the converter that its answers open, and the shell of every tool. */
function loadAhead(): void {
  loadSearch();
  TOOL_MODULES.converter();
  require('@/components/tool/ToolFrame');
}

function Results(props: SearchProps): ReactNode {
  const { SearchResults } = loadSearch();
  return <SearchResults {...props} />;
}

export default function HomeRoute(): ReactNode {
  const { tw } = useLook();
  const [query, setQuery] = useState('');
  useEffect(() => {
    const lull = setTimeout(loadAhead, LULL_MS);
    return () => clearTimeout(lull);
  }, []);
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
