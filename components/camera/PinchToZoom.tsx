import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLook } from '@/context/look';
import { useLatest } from '@/hooks/useLatest';

import type { Camera } from './useCamera';
import { pinchedZoom } from './zoom';

export type ZoomProps = { camera: Camera; zoom: number; onZoom: (zoom: number) => void };

/** An overlay for a running camera. It lets that start first, and a frozen picture has a zoom of its own. */
export function PinchToZoom({ camera, zoom, onZoom }: ZoomProps): ReactNode {
  const { tw } = useLook();
  const startingZoom = useRef(zoom);
  const start = useLatest(() => {
    startingZoom.current = zoom;
  });
  const spread = useLatest(({ scale }: { scale: number }) => {
    const next = pinchedZoom(startingZoom.current, scale, camera.limits.maxZoom);
    if (next !== zoom) onZoom(next);
  });
  if (!camera.session || camera.frozen) return null;
  return (
    <GestureDetector gesture={Gesture.Pinch().runOnJS(true).onStart(start).onUpdate(spread)}>
      <View collapsable={false} style={tw('absolute inset-0')} />
    </GestureDetector>
  );
}
