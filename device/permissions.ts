import type { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { DeviceMotion } from 'expo-sensors';
import { Linking } from 'react-native';

import type { Permission } from '@/constants/hardware';
import type { Permissions, PermissionState } from '@/lib/device/system';

import { requestAlarmPermission } from './alarms';
import { load } from './libraries';
import { isIos } from './platform';

type Answer = { status: `${PermissionStatus}`; canAskAgain?: boolean };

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
  notifications: { check: Notifications.getPermissionsAsync, request: requestAlarmPermission },
};

const stateOf = ({ status }: Answer): PermissionState => (status === 'undetermined' ? 'unasked' : status);

const askedSinceLaunch = new Set<Permission>();

export const permissions: Permissions = {
  async check(permission) {
    const answer = await PROMPTS[permission].check();
    // Android also says "denied" once an "Only this time" has run out, and of notifications before it has asked.
    const isOpen = answer.status === 'denied' && answer.canAskAgain && !askedSinceLaunch.has(permission);
    return isOpen ? 'unasked' : stateOf(answer);
  },
  async request(permission) {
    askedSinceLaunch.add(permission);
    return stateOf(await PROMPTS[permission].request());
  },
  openSettings: () => Linking.openSettings(),
};
