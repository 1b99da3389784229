import { Geodesic } from 'geographiclib-geodesic';

import { wrap360 } from '@/lib/angles';

import type { Place } from './place';

/** The shortest way over the ellipsoid, and the true bearing to set off on. */
export function routeBetween(from: Place, to: Place): { distanceM: number; bearingDeg: number } {
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceM: s12, bearingDeg: wrap360(azi1) };
}
