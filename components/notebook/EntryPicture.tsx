import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeptPicture } from '@/components/picture/useKeptPicture';
import { ZoomablePicture } from '@/components/picture/ZoomablePicture';
import { Button } from '@/components/ui/Button';
import { useLook } from '@/context/look';
import type { NotebookEntry } from '@/lib/records/entry';

export function EntryPicture({ entry }: { entry: NotebookEntry }): ReactNode {
  const { tw } = useLook();
  const uri = useKeptPicture(entry.imageUri);
  if (uri === null) return null;
  return (
    <>
      <View style={tw('h-90 overflow-hidden rounded-3xl bg-black')}>
        {uri !== undefined && <ZoomablePicture uri={uri} label="Saved picture" />}
      </View>
      <Button
        label="Read text"
        icon="scan-outline"
        fill="outline"
        size="small"
        onPress={() =>
          router.push({ pathname: '/tools/[id]', params: { id: 'text-reader', entry: entry.id } })
        }
      />
    </>
  );
}
