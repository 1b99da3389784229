import type { LocationObject, LocationObjectCoords } from 'expo-location';

import type { Fix, LocationReceiver } from '@/lib/device/location';
import { geoidHeightM } from '@/lib/geo/geoid';

import { load } from './libraries';
import { isIos } from './platform';
import { createStream } from './streams';

const IOS_START_UP_MS = 250;

type Movement = Pick<Fix, 'altitudeM' | 'speedMps' | 'courseDeg'>;

const ifPositive = (value: number | null): number | null => (value !== null && value > 0 ? value : null);
const unlessNegative = (value: number | null): number | null => (value === 0 ? 0 : ifPositive(value));

/** iOS measures from sea level, and marks what it does not know with a negative number. */
const readIos = (raw: LocationObjectCoords): Movement => ({
  altitudeM: ifPositive(raw.altitudeAccuracy) === null ? null : raw.altitude,
  speedMps: unlessNegative(raw.speed),
  courseDeg: unlessNegative(raw.heading),
});

/** Android measures from the ellipsoid, and sends 0 for what it does not know. */
function readAndroid(raw: LocationObjectCoords): Movement {
  // Android 7 gives no altitude accuracy at all (null), even with a good altitude.
  const altitudeM =
    raw.altitude && raw.altitudeAccuracy !== 0
      ? raw.altitude - geoidHeightM(raw.latitude, raw.longitude)
      : null;
  return {
    altitudeM,
    // A satellite fix has both height and speed, so with a height a speed of 0 means standing still.
    speedMps: altitudeM === null ? ifPositive(raw.speed) : raw.speed,
    courseDeg: ifPositive(raw.heading),
  };
}

const readFix = ({ coords, timestamp }: LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: ifPositive(coords.accuracy),
  altitudeAccuracyM: ifPositive(coords.altitudeAccuracy),
  ...(isIos ? readIos(coords) : readAndroid(coords)),
  at: timestamp,
});

export const location: LocationReceiver = {
  ...createStream<Fix>(async ({ emit, fail }) => {
    const { Accuracy, watchPositionAsync } = load.location();
    const watch = await watchPositionAsync(
      {
        // Anything less leans on the network, and may never give a fix offline.
        accuracy: Accuracy.BestForNavigation,
        distanceInterval: 0,
        timeInterval: 1000,
        mayShowUserSettingsDialog: false,
      },
      (raw) => emit(readFix(raw)),
      (reason) => fail(new Error(reason)),
    );
    // iOS answers before it has started the receiver, and a removal in that gap would leave it running.
    if (isIos) await new Promise((resolve) => setTimeout(resolve, IOS_START_UP_MS));
    return () => watch.remove();
  }),

  async service() {
    const { getForegroundPermissionsAsync, hasServicesEnabledAsync } = load.location();
    if (!(await hasServicesEnabledAsync())) return 'off';
    const { android, ios } = await getForegroundPermissionsAsync();
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
  },
};
