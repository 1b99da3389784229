import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { SectionLabel, Text } from '@/components/ui/Text';
import { toolById, type Tool } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useColumns } from '@/hooks/useColumns';
import { favouritesOf, idsInOrder } from '@/lib/records/favourites';

import { ReorderSheet } from './ReorderSheet';
import { SortableFavourites } from './SortableFavourites';
import { FavouriteTile } from './Tile';

export function Favourites(): ReactNode {
  const { tw } = useLook();
  const { favourites } = useRecords();
  const columns = useColumns() * 2;
  const [isReordering, setIsReordering] = useState(false);
  // Dragging brings the animation libraries with it, which the launch should not wait for.
  const isPastFirstFrame = useDeferredValue(true, false);
  const tools = idsInOrder(useStore(favourites)).map(toolById);
  const reorder = (order: Tool[]): void =>
    void favourites.update(() => favouritesOf(order.map(({ id }) => id)));
  return (
    <View style={tw('gap-2 pt-2')}>
      <View style={tw('z-10 flex-row items-center justify-between')}>
        <SectionLabel>Favourites</SectionLabel>
        {tools.length > 1 && (
          <Button
            label="Reorder"
            fill="plain"
            size="small"
            style={tw('-mb-2 -mr-3 -mt-5 pt-4')}
            onPress={() => setIsReordering(true)}
          />
        )}
      </View>
      <View testID="favourites">
        {tools.length === 0 && <Text kind="caption">Star the tools you use most to keep them here.</Text>}
        {isPastFirstFrame && tools.length > 1 ? (
          <SortableFavourites tools={tools} columns={columns} onReorder={reorder} />
        ) : (
          <View style={tw('-m-1 flex-row flex-wrap')}>
            {tools.map((tool) => (
              <View key={tool.id} style={tw(`w-1/${columns} p-1`)}>
                <FavouriteTile tool={tool} />
              </View>
            ))}
          </View>
        )}
      </View>
      {isReordering && (
        <ReorderSheet tools={tools} onReorder={reorder} onClose={() => setIsReordering(false)} />
      )}
    </View>
  );
}
