import { type ReactNode, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { TorchControl, TorchHostProps } from '@/lib/device/torch';

import { CameraFeed } from './CameraFeed';
import { foreground } from './foreground';

// A camera view with no size may never start.
const UNSEEN: ViewStyle = { position: 'absolute', width: 3, height: 4, opacity: 0.01, pointerEvents: 'none' };

let switchTorch: ((isLit: boolean) => void) | null = null;

function Host({ onReady, onFault }: TorchHostProps): ReactNode {
  const [isLit, setLit] = useState(false);

  useEffect(() => {
    switchTorch = setLit;
    // Both platforms would light it again by themselves when the app returns.
    const stopWatching = foreground.listen((isInFront) => isInFront || setLit(false));
    return () => {
      stopWatching();
      if (switchTorch === setLit) switchTorch = null;
    };
  }, []);

  return (
    <View style={UNSEEN} aria-hidden>
      <CameraFeed
        facing="back"
        zoom={0}
        exposure={0}
        torch={isLit}
        onReady={() => onReady()}
        onFault={onFault}
      />
    </View>
  );
}

/** expo-camera offers the torch only as an on/off property of a camera view. */
export const cameraTorch: TorchControl = {
  isIntensitySupported: () => false,
  maxLevel: () => 1,
  async set() {
    if (!switchTorch) throw new Error('The torch needs its Host to be mounted.');
    switchTorch(foreground.isInFront());
  },
  off: async () => switchTorch?.(false),
  Host,
};
