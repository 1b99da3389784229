import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { ZoomablePicture } from '@/components/picture/ZoomablePicture';
import { useLook } from '@/context/look';

const LABEL = 'Frozen picture';

type Props = { uri: string; zoomable?: boolean; onDrawn: () => void };

/** A frozen picture, cropped as the live one was. */
export function Still({ uri, zoomable, onDrawn }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('absolute inset-0')}>
      {zoomable ? (
        <ZoomablePicture uri={uri} label={LABEL} fit="cover" onDrawn={onDrawn} />
      ) : (
        <Image
          accessible
          accessibilityLabel={LABEL}
          source={{ uri }}
          fadeDuration={0}
          style={tw('flex-1')}
          onLoadEnd={onDrawn}
        />
      )}
    </View>
  );
}
