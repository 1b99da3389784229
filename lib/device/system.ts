import type { Permission } from '@/constants/hardware';

import type { Stop, Stream } from './stream';

export type DecimalMark = '.' | ',';

export type PhoneInfo = {
  appVersion: string;
  model: string | null;
  decimalMark: DecimalMark;
  usesUsUnits: boolean;
  uses24HourClock: boolean;
};

/** Reports each change between the front and the background. System dialogs on iOS count as in front. */
export type Foreground = Stream<boolean> & { isInFront: () => boolean };

/** `unasked` means that the user has never answered. */
export type PermissionState = 'granted' | 'denied' | 'unasked';

export type Permissions = {
  check: (permission: Permission) => Promise<PermissionState>;
  request: (permission: Permission) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
};

export type Haptic = 'light' | 'heavy' | 'alert';

/** Layout points to a physical inch. `isExact` is false where the phone does not tell and it is nominal. */
export type ScreenDensity = { pointsPerInch: number; isExact: boolean };

/** Keeps the screen on until every caller has stopped. */
export type KeepAwake = () => Stop;
