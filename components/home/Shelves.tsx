import { useState, type ReactNode } from 'react';

import { HomeTimers } from '@/components/timers/HomeTimers';
import { Chips } from '@/components/ui/Chips';
import { CATALOGUE, GROUPS, type Group } from '@/constants/catalogue';

import { Favourites } from './Favourites';
import { TileGrid } from './TileGrid';

const FILTERS = (['All', ...GROUPS] as const).map((value) => ({ value, label: value }));
const SHELVES = GROUPS.map((group) => ({ group, tools: CATALOGUE.filter((tool) => tool.group === group) }));

/** Home when nothing is being searched for. */
export function Shelves(): ReactNode {
  const [filter, setFilter] = useState<Group | 'All'>('All');
  return (
    <>
      <HomeTimers />
      <Chips label="Groups" options={FILTERS} value={filter} onChange={setFilter} />
      {filter === 'All' && <Favourites />}
      {SHELVES.filter(({ group }) => filter === 'All' || filter === group).map(({ group, tools }) => (
        <TileGrid key={group} title={group} tools={tools} />
      ))}
    </>
  );
}
