import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeptPicture } from '@/components/picture/useKeptPicture';
import { ZoomablePicture } from '@/components/picture/ZoomablePicture';
import { useLook } from '@/context/look';

export function EntryPicture({ path }: { path: string | null }): ReactNode {
  const { tw } = useLook();
  const uri = useKeptPicture(path);
  if (uri === null) return null;
  return (
    <View style={tw('h-90 overflow-hidden rounded-3xl bg-black')}>
      {uri !== undefined && <ZoomablePicture uri={uri} label="Saved picture" />}
    </View>
  );
}
