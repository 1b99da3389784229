import { useEffect } from 'react';

import type { TorchControl, TorchHostProps } from '@/lib/device/torch';

import { assertWorking } from './hardware';
import type { PhoneSetup } from './setup';
import type { PhoneStore } from './state';
import { useHeldCamera } from './useHeldCamera';

/** `at` is from `performance.now()`, and level 0 is off. */
export type TorchCall = { at: number; level: number };

export type RecordingTorch = TorchControl & {
  /** Works the lamp directly, as a running camera does. */
  shine: (level: number) => void;
  log: () => TorchCall[];
};

export function createRecordingTorch(store: PhoneStore, setup: PhoneSetup): RecordingTorch {
  const { torchNeedsCamera = false, torchLevels = torchNeedsCamera ? 1 : 5 } = setup;
  const calls: TorchCall[] = [];

  const shine = (level: number): void => {
    calls.push({ at: performance.now(), level });
    store.setState({ torchLevel: level });
  };

  function Host({ onReady, onFault }: TorchHostProps): null {
    'use no memo';
    useHeldCamera(store, 'camera', onReady, onFault);
    useEffect(() => () => shine(0), []);
    return null;
  }

  return {
    isIntensitySupported: () => torchLevels > 1,
    maxLevel: () => torchLevels,
    async set(level) {
      assertWorking(store, 'torch');
      if (!Number.isInteger(level) || level < 1 || level > torchLevels) {
        throw new RangeError(`The torch has levels 1 to ${torchLevels}, not ${level}`);
      }
      if (torchNeedsCamera && !store.getState().held.includes('camera')) {
        throw new Error('This torch works only while its Host is mounted');
      }
      shine(level);
    },
    off: async () => shine(0),
    Host: torchNeedsCamera ? Host : null,
    shine,
    log: () => [...calls],
  };
}
