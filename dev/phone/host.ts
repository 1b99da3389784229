import type { TextRecogniser } from '@/lib/device/pictures';
import type { Sharing } from '@/lib/device/sharing';
import type { Speaker } from '@/lib/device/speaker';
import type { KeyValueStore } from '@/lib/device/storage';
import type { PhoneInfo } from '@/lib/device/system';

import type { Lens } from './camera';
import { BLANK_PHOTO, type Disk, type Photo } from './images';
import type { PhoneState } from './state';
import { createMemoryStore } from './storage';

/** What the simulated phone borrows from wherever it runs. */
export type Host = {
  info: PhoneInfo;
  /** Physical pixels to a layout point. */
  pixelRatio: number;
  storage: KeyValueStore;
  pickPhoto: () => Promise<Photo | null>;
  recogniseText: TextRecogniser;
  disk?: Disk;
  lens?: Lens;
  sharing?: Sharing;
  speaker?: Speaker;
  /** What the phone still knows from before the app was restarted. */
  remembered?: Partial<PhoneState>;
};

/** Needs no browser, so it is what Jest gets. */
export const createBareHost = (): Host => ({
  info: {
    appVersion: '1.0.0',
    model: 'Simulated phone',
    decimalMark: '.',
    usesUsUnits: false,
    uses24HourClock: true,
  },
  pixelRatio: 3,
  storage: createMemoryStore(),
  pickPhoto: async () => BLANK_PHOTO,
  recogniseText: async () => [],
});
