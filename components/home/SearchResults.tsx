import type { ReactNode } from 'react';

import { Placard } from '@/components/ui/Placard';
import { searchTools } from '@/lib/search';

import { TileGrid } from './TileGrid';

export function SearchResults({ query }: { query: string }): ReactNode {
  const tools = searchTools(query);
  if (tools.length > 0) return <TileGrid title="Tools" tools={tools} />;
  return (
    <Placard
      icon="search-outline"
      title="No tool matches that"
      hint="Try a word for the job, such as “shelf”, “paint” or “noise”."
    />
  );
}
