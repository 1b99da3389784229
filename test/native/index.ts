import { Component, createElement } from 'react';
import { View } from 'react-native';

import { audio } from './audio';
import { fakeModule, fakeView, onIos, resolving } from './modules';

export { onIos, setAppState } from './modules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const granted = () => resolving({ status: 'granted', granted: true, canAskAgain: true });
const permission = () => ({ getPermissionsAsync: granted(), requestPermissionsAsync: granted() });
const sensor = (name: string, members = {}) =>
  fakeModule(name, { isAvailableAsync: resolving(true), setUpdateInterval: resolving(), ...members });

const cameraView = {
  getAvailableLenses: resolving(['Back Camera']),
  takePicture: resolving({ uri: 'file:///mock/cache/Camera/frame.jpg', width: 3, height: 4, format: 'jpg' }),
  getLimits: resolving({ maxZoom: 16, minExposure: -2, maxExposure: 2 }),
  pausePreview: resolving(),
  resumePreview: resolving(),
};
class NativeCamera extends Component {
  override render() {
    return createElement(View, { ...this.props, testID: 'native-camera' });
  }
}
Object.assign(NativeCamera.prototype, cameraView);
fakeView('ExpoCamera', NativeCamera);

fakeModule('ExpoNotificationChannelGroupManager');

export const native = {
  accelerometer: sensor('ExponentAccelerometer'),
  gyroscope: sensor('ExponentGyroscope'),
  deviceMotion: sensor('ExponentDeviceMotion', permission()),
  magnetometer: sensor('ExponentMagnetometer'),
  rawMagnetometer: sensor('ExponentMagnetometerUncalibrated'),
  barometer: sensor('ExpoBarometer'),
  light: sensor('ExpoLightSensor'),
  device: fakeModule('ExpoDevice', {
    deviceType: 1,
    ...(onIos
      ? { modelName: 'iPhone 13 mini', modelId: 'iPhone14,4' }
      : { modelName: 'Pixel 8', hasPlatformFeatureAsync: resolving(true) }),
  }),
  localization: fakeModule('ExpoLocalization', {
    getLocales: () => [{ decimalSeparator: ',', measurementSystem: 'metric' }],
    getCalendars: () => [{ uses24hourClock: true }],
  }),
  crypto: fakeModule('ExpoCrypto', { randomUUID: jest.requireActual('node:crypto').randomUUID }),
  keepAwake: fakeModule('ExpoKeepAwake', { activate: resolving(), deactivate: resolving() }),
  haptics: fakeModule('ExpoHaptics', { impactAsync: resolving(), notificationAsync: resolving() }),
  clipboard: fakeModule('ExpoClipboard', { setStringAsync: resolving(true) }),
  sharing: fakeModule('ExpoSharing', { shareAsync: resolving() }),
  location: fakeModule('ExpoLocation', {
    watchPositionImplAsync: resolving(),
    removeWatchAsync: resolving(),
    hasServicesEnabledAsync: resolving(true),
    getForegroundPermissionsAsync: granted(),
    requestForegroundPermissionsAsync: granted(),
  }),
  audio,
  camera: fakeModule('ExpoCamera', {
    getCameraPermissionsAsync: granted(),
    requestCameraPermissionsAsync: granted(),
  }),
  cameraView: NativeCamera.prototype,
  picker: fakeModule('ExponentImagePicker', {
    launchImageLibraryAsync: resolving({ canceled: true, assets: null }),
  }),
  manipulator: fakeModule('ExpoImageManipulator', { manipulate: jest.fn() }),
  // Each is linked on one platform only.
  recogniser: onIos
    ? fakeModule('ExpoTextExtractor', { extractTextFromImage: resolving([]) })
    : fakeModule('RNMLKitTextRecognition', { recognizeText: resolving({ text: '', blocks: [] }) }),
  notificationPermission: fakeModule('ExpoNotificationPermissionsModule', permission()),
  channels: fakeModule('ExpoNotificationChannelManager', {
    setNotificationChannelAsync: resolving(),
  }),
  scheduler: fakeModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: resolving(),
    cancelScheduledNotificationAsync: resolving(),
    getAllScheduledNotificationsAsync: resolving([]),
  }),
  presenter: fakeModule('ExpoNotificationPresenter', { dismissNotificationAsync: resolving() }),
  notificationHandler: fakeModule('ExpoNotificationsHandlerModule', { handleNotificationAsync: resolving() }),
  notificationEvents: fakeModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  }),
};
