import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { spokenSummary } from '@/components/notebook/EntrySummary';
import { Thumbnail } from '@/components/picture/Thumbnail';
import { Tappable } from '@/components/ui/Tappable';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { NotebookEntry } from '@/lib/records/entry';

export function JobPhotos({ entries }: { entries: readonly NotebookEntry[] }): ReactNode {
  const { tw } = useLook();
  const photos = entries.filter(({ imageUri }) => imageUri !== null);
  if (photos.length === 0) return null;
  return (
    <View style={tw('gap-1.5')}>
      <SectionLabel>Photos</SectionLabel>
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item }) => (
          <Tappable
            label={`Photo: ${spokenSummary(item)}`}
            onPress={() => router.navigate(`/notebook/${item.id}`)}
          >
            <Thumbnail path={item.imageUri} size={104} />
          </Tappable>
        )}
        showsHorizontalScrollIndicator={false}
        style={tw('-mx-4')}
        contentContainerStyle={tw('gap-2 px-4')}
      />
    </View>
  );
}
