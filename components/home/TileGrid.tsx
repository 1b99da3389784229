import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SectionLabel } from '@/components/ui/Text';
import type { Tool } from '@/constants/catalogue';
import { useLook } from '@/context/look';

import { Tile } from './Tile';

/** Tiles to a row. Large text makes a screen narrower in effect. */
export function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  return 1 + [250, 768, 1024].filter((from) => width / fontScale >= from).length;
}

export function TileGrid({ title, tools }: { title: string; tools: readonly Tool[] }): ReactNode {
  const { tw } = useLook();
  const columns = useColumns();
  return (
    <View style={tw('gap-2 pt-2')}>
      <SectionLabel>{title}</SectionLabel>
      <View style={tw('-m-1.5 flex-row flex-wrap')}>
        {tools.map((tool) => (
          <View key={tool.id} style={tw(`w-[${(100 / columns).toFixed(2)}%] p-1.5`)}>
            <Tile tool={tool} />
          </View>
        ))}
      </View>
    </View>
  );
}
