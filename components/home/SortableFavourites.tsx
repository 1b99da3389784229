import type { ReactNode } from 'react';
import Sortable from 'react-native-sortables';

import type { Tool } from '@/constants/catalogue';

import { FavouriteTile } from './Tile';

type Props = { tools: Tool[]; columns: number; onReorder: (order: Tool[]) => void };

const renderTile = ({ item }: { item: Tool }): ReactNode => <FavouriteTile tool={item} />;

export function SortableFavourites({ tools, columns, onReorder }: Props): ReactNode {
  return (
    <Sortable.Grid
      columns={columns}
      columnGap={8}
      rowGap={8}
      data={tools}
      renderItem={renderTile}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}
