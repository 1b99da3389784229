import type { PermissionStatus } from 'expo';
import { DeviceMotion } from 'expo-sensors';
import { Linking } from 'react-native';

import type { Permission } from '@/constants/hardware';
import type { Permissions, PermissionState } from '@/lib/device/system';

import { checkAlarmPermission, requestAlarmPermission } from './alarms';
import { load } from './libraries';
import { isIos } from './platform';

type Answer = { status: `${PermissionStatus}` };

const GRANTED: Answer = { status: 'granted' };

const PROMPTS: Record<Permission, Record<'check' | 'request', () => Promise<Answer>>> = {
  camera: {
    check: () => load.camera().Camera.getCameraPermissionsAsync(),
    request: () => load.camera().Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    check: () => load.audio().getRecordingPermissionsAsync(),
    request: () => load.audio().requestRecordingPermissionsAsync(),
  },
  location: {
    check: () => load.location().getForegroundPermissionsAsync(),
    request: () => load.location().requestForegroundPermissionsAsync(),
  },
  // The barometer's own methods always answer "granted" on iOS. Android needs no permission for it.
  motion: {
    check: async () => (isIos ? DeviceMotion.getPermissionsAsync() : GRANTED),
    request: async () => (isIos ? DeviceMotion.requestPermissionsAsync() : GRANTED),
  },
  notifications: { check: checkAlarmPermission, request: requestAlarmPermission },
};

const stateOf = ({ status }: Answer): PermissionState => (status === 'undetermined' ? 'unasked' : status);

export const permissions: Permissions = {
  check: async (permission) => stateOf(await PROMPTS[permission].check()),
  request: async (permission) => stateOf(await PROMPTS[permission].request()),
  openSettings: () => Linking.openSettings(),
};
