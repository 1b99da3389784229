import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';

type Props = { minHeight?: number; children: (size: Size) => ReactNode };

function resizedTo(measured: Size): (before: Size | null) => Size | null {
  const [width, height] = [measured.width, measured.height].map(Math.round);
  // A covered screen measures as empty.
  return (before) =>
    width > 0 && (width !== before?.width || height !== before.height) ? { width, height } : before;
}

/** Takes all the room that is left, and tells its instrument how much that is. */
export function Stage({ minHeight = 180, children }: Props): ReactNode {
  const { tw } = useLook();
  const [size, setSize] = useState<Size | null>(null);
  const view = useRef<View>(null);
  // The layout event comes a frame late, which would show the screen without its instrument.
  useLayoutEffect(() => {
    if (view.current)
      setSize(resizedTo({ width: view.current.offsetWidth, height: view.current.offsetHeight }));
  }, []);
  return (
    <View
      ref={view}
      style={[tw('flex-1'), { minHeight }]}
      onLayout={({ nativeEvent }) => setSize(resizedTo(nativeEvent.layout))}
    >
      <View style={tw('absolute inset-0 items-center justify-center')}>{size && children(size)}</View>
    </View>
  );
}
