import type { Permission } from '@/constants/hardware';
import type { Alarm } from '@/lib/device/alarms';
import type { LocationService } from '@/lib/device/location';
import type { Haptic, PermissionState } from '@/lib/device/system';

import type { Samples, SensorName } from './sensors';
import type { Shared } from './sharing';
import type { PlayedSound } from './speaker';
import type { CameraSettings, Fallible, Holdable, PhoneStore } from './state';
import type { TorchCall } from './torch';
import type { World } from './world';

/** How tests and the panel work the simulated phone. In the preview this is `window.phone`. */
export type PhoneControls = {
  store: PhoneStore;

  /** Delivers one sample to current listeners. A `light` sample also sets what the camera meters. */
  emit: <Name extends SensorName>(name: Name, sample: Samples[Name]) => void;
  /** The `t` that a live sample would have now. */
  sampleTime: () => number;
  /** On a scripted phone only `lux` matters, and only to the camera. */
  setWorld: (change: Partial<World>) => void;
  setForeground: (isInFront: boolean) => void;
  /** Makes every write of a record or a picture fail. */
  setStorageFull: (isFull: boolean) => void;
  /** As on a phone, the app is not told: it finds out when it next comes to the front. */
  setPermission: (name: Permission, state: PermissionState) => void;
  setLocationService: (service: LocationService) => void;
  /** A faulty part fails at once if it is running, and whenever it is next used. */
  setFaulty: (part: Fallible, isFaulty: boolean) => void;
  /** Puts the picture at a URL in front of the camera. Null brings the drawn scene back. */
  setCameraPicture: (url: string | null) => void;
  tapNotification: (id: string) => void;

  /** In alphabetical order. */
  inUse: () => Holdable[];
  camera: () => Partial<CameraSettings> & { mounted: number };
  torchLog: () => TorchCall[];
  /** Scheduled notifications. */
  alarms: () => Pick<Alarm, 'id' | 'at'>[];
  /** Delivered notifications that are still showing. */
  notifications: () => Alarm[];
  permissionRequests: () => Permission[];
  /** How many times the app has opened the system's settings. */
  settingsOpened: () => number;
  haptics: () => Haptic[];
  /** Every cue and loop that has been started. */
  sounds: () => PlayedSound[];
  /** The loops now playing. */
  loops: () => PlayedSound[];
  /** Everything copied or shared. */
  shared: () => Shared[];
  keptPictures: () => Promise<string[]>;
  temporaryPictures: () => string[];
};
