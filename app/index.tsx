import { useState, type ReactNode } from 'react';

import { HomeBar } from '@/components/home/HomeBar';
import { Rehearsal } from '@/components/home/Rehearsal';
import { SearchResults } from '@/components/home/SearchResults';
import { Shelves } from '@/components/home/Shelves';
import { StorageBanner } from '@/components/StorageBanner';
import { Page, PageBody } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Slider } from '@/components/ui/Slider';
import { toolById } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { ToolScreen } from '@/tools/ToolScreen';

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
          placeholder="Search, or try 5 ft to cm"
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() === '' ? <Shelves /> : <SearchResults query={query} onAsk={setQuery} />}
      </PageBody>
      {/* The converter brings the shell of every tool, the number field, and the units that search needs. */}
      <Rehearsal>
        <ToolScreen tool={toolById('converter')} />
        <Slider label="" spoken="" value={0} min={0} max={1} step={1} onChange={() => {}} />
      </Rehearsal>
    </Page>
  );
}
