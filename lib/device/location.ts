import type { Stream } from './stream';

/** Whatever the receiver does not know is null, never 0. */
export type Fix = {
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
  /** Above sea level on every platform. */
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  /** When the fix was taken, in epoch ms. */
  at: number;
};

/** `off` is the phone's own location switch; `approximate` is permission for a rough position only. */
export type LocationService = 'precise' | 'approximate' | 'off';

export type LocationReceiver = Stream<Fix> & { service: () => Promise<LocationService> };
