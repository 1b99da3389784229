import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/Text';
import type { Tool } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useColumns } from '@/hooks/useColumns';

import { Tile } from './Tile';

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
