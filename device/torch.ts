import type { TorchControl } from '@/lib/device/torch';
import { pocketHardware, type PocketHardware } from '@/modules/pocket-hardware';

import { cameraTorch } from './camera-torch';

const dimmingTorch = (hardware: PocketHardware): TorchControl => ({
  isIntensitySupported: () => hardware.torchLevels() > 1,
  maxLevel: () => Math.max(1, hardware.torchLevels()),
  set: (level) => hardware.setTorch(level),
  off: () => hardware.setTorch(0),
  Host: null,
});

export const torch: TorchControl = pocketHardware ? dimmingTorch(pocketHardware) : cameraTorch;
