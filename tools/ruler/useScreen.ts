import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';

import { useDevice } from '@/context/device';
import type { Device } from '@/lib/device';

import type { Screen } from './scale';

function screenOf(device: Device): Screen {
  const { width, height } = Dimensions.get('screen');
  return { ...device.screenDensity(), width: Math.min(width, height) };
}

/** The whole screen, not the window, which split view would shrink. It follows a change of display size. */
export function useScreen(): Screen {
  const device = useDevice();
  const [screen, setScreen] = useState(() => screenOf(device));
  useEffect(() => {
    const watch = Dimensions.addEventListener('change', () => setScreen(screenOf(device)));
    return () => watch.remove();
  }, [device]);
  return screen;
}
