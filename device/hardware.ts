import { DeviceType, deviceType, hasPlatformFeatureAsync } from 'expo-device';
import {
  Accelerometer,
  Barometer,
  Gyroscope,
  LightSensor,
  Magnetometer,
  MagnetometerUncalibrated,
} from 'expo-sensors';

import type { Hardware } from '@/constants/hardware';
import { pocketHardware } from '@/modules/pocket-hardware';

import { isIos } from './platform';

/** iOS lists no features, so there the answer is our module's, or else what every model has. */
const hasFeature = async (name: string, onIos?: () => boolean | undefined): Promise<boolean> =>
  isIos ? (onIos?.() ?? true) : hasPlatformFeatureAsync(`android.hardware.${name}`);

const PROBES: Record<Hardware, () => Promise<boolean>> = {
  accelerometer: () => Accelerometer.isAvailableAsync(),
  gyroscope: () => Gyroscope.isAvailableAsync(),
  // On iOS the first answer is really about device motion, and only the second about the magnetometer.
  magnetometer: async () =>
    (await Magnetometer.isAvailableAsync()) && (!isIos || MagnetometerUncalibrated.isAvailableAsync()),
  barometer: () => Barometer.isAvailableAsync(),
  light: () => LightSensor.isAvailableAsync(),
  location: () => hasFeature('location.gps'),
  microphone: () => hasFeature('microphone'),
  camera: () => hasFeature('camera', () => pocketHardware?.hasCamera?.('back')),
  'front-camera': () => hasFeature('camera.front', () => pocketHardware?.hasCamera?.('front')),
  torch: () =>
    hasFeature('camera.flash', () =>
      pocketHardware ? pocketHardware.torchLevels() > 0 : deviceType === DeviceType.PHONE,
    ),
};

export async function findHardware(): Promise<ReadonlySet<Hardware>> {
  const kinds = Object.keys(PROBES) as Hardware[];
  const isPresent = await Promise.all(kinds.map((kind) => PROBES[kind]().catch(() => false)));
  return new Set(kinds.filter((_, index) => isPresent[index]));
}
