import type { ComponentType } from 'react';

export type TorchHostProps = { onReady: () => void; onFault: (error: unknown) => void };

/** `set` and `off` reach the hardware in the order in which they are called. */
export type TorchControl = {
  isIntensitySupported: () => boolean;
  /** 1 for a torch that is only on or off. */
  maxLevel: () => number;
  /** Lights it at a level from 1 to `maxLevel()`. */
  set: (level: number) => Promise<void>;
  off: () => Promise<void>;
  /** Where the torch works only through a camera view: mount this, with camera permission, while using it. */
  Host: ComponentType<TorchHostProps> | null;
};
