import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

export type Size = { width: number; height: number };

type Props = { minHeight?: number; children: (size: Size) => ReactNode };

/** Takes all the room that is left, and tells its instrument how much that is. */
export function Stage({ minHeight = 180, children }: Props): ReactNode {
  const { tw } = useLook();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[tw('flex-1'), { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen measures as empty.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={tw('absolute inset-0 items-center justify-center')}>{size && children(size)}</View>
    </View>
  );
}
