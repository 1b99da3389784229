import { createStore, type StoreApi } from 'zustand';

import { PERMISSION_TEXT, type Hardware, type Permission } from '@/constants/hardware';
import type { Alarm } from '@/lib/device/alarms';
import type { CameraFeedProps } from '@/lib/device/camera';
import type { LocationService } from '@/lib/device/location';
import type { PermissionState } from '@/lib/device/system';

import type { PhoneSetup } from './setup';
import { STARTING_WORLD, type World } from './world';

export const PERMISSIONS = Object.keys(PERMISSION_TEXT) as Permission[];

export type Holdable = Hardware | 'keep-awake';
export type Fallible = Hardware | 'alarms' | 'picker' | 'recogniser' | 'sharing' | 'speaker';
export type CameraSettings = Pick<CameraFeedProps, 'facing' | 'zoom' | 'torch' | 'exposure'>;

/** What the stand-ins share with one another and with the panel. */
export type PhoneState = {
  world: World;
  missing: Hardware[];
  faulty: Fallible[];
  /** Read at launch. */
  fontScale: number;
  /** One item for each holder, so a name can repeat. */
  held: Holdable[];
  permissions: Record<Permission, PermissionState>;
  settingsOpened: number;
  locationService: LocationService;
  isInFront: boolean;
  isStorageFull: boolean;
  torchLevel: number;
  camera: CameraSettings | null;
  /** The URL of a picture that takes the drawn scene's place. */
  cameraPicture: string | null;
  alarms: Alarm[];
  notifications: Alarm[];
  /** A recording is driving the motion sensors in place of the pose. */
  isReplaying: boolean;
  /** Whether the computer's own camera and microphone are used. `failed` means that one would not start. */
  computerMedia: 'off' | 'on' | 'failed';
};

export type PhoneStore = StoreApi<PhoneState>;

function startingPermission(setup: PhoneSetup, name: Permission): PermissionState {
  if (setup.unasked?.includes(name)) return 'unasked';
  if (setup.denied?.includes(name)) return 'denied';
  return setup.scripted ? 'granted' : 'unasked';
}

export function createPhoneStore(setup: PhoneSetup, remembered?: Partial<PhoneState>): PhoneStore {
  const permissions = PERMISSIONS.map((name) => [name, startingPermission(setup, name)]);
  return createStore<PhoneState>(() => ({
    world: STARTING_WORLD,
    missing: setup.missing ?? [],
    faulty: [],
    fontScale: setup.fontScale ?? 1,
    held: [],
    permissions: Object.fromEntries(permissions),
    settingsOpened: 0,
    locationService: 'precise',
    isInFront: true,
    isStorageFull: false,
    torchLevel: 0,
    camera: null,
    cameraPicture: null,
    alarms: [],
    notifications: [],
    isReplaying: false,
    computerMedia: 'off',
    ...remembered,
  }));
}
