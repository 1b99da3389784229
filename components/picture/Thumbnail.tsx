import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useLook } from '@/context/look';

import { useKeptPicture } from './useKeptPicture';

/** A notebook picture, cropped to a square. */
export function Thumbnail({ path, size }: { path: string | null; size: number }): ReactNode {
  const { tw } = useLook();
  const uri = useKeptPicture(path);
  const square = tw(`h-[${size}px] w-[${size}px] rounded-[14px] bg-field`);
  if (uri) return <Image testID="thumbnail" aria-hidden source={{ uri }} style={square} />;
  return (
    <View style={[square, tw('items-center justify-center')]}>
      <Icon name="image-outline" tone="quiet" />
    </View>
  );
}
