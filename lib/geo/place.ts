import Dms from 'geodesy/dms.js';

import { formatFixed } from '@/lib/numbers/format';
import type { Reading } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';

/** In degrees on WGS 84. */
export type Place = { lat: number; lon: number };

/** About 11 cm on the ground. */
const DECIMALS = 6;
const TENTHS_OF_A_SECOND = 36_000;

/** With full stops on every phone, as that is the only form that other map apps all accept. */
export const formatDecimal = ({ lat, lon }: Place): string =>
  [lat, lon].map((degrees) => formatFixed(degrees, DECIMALS, '.')).join(', ');

function inDms(degrees: number, sides: 'NS' | 'EW'): string {
  // Unrounded, the library loses a whole degree just below one: 44.99999999999999 becomes 44°00′00.0″.
  const rounded = Math.round(Math.abs(degrees) * TENTHS_OF_A_SECOND) / TENTHS_OF_A_SECOND;
  return Dms.toDms(rounded, 'dms', 1).replace(/^0{1,2}|\s/g, '') + sides[degrees < 0 ? 1 : 0];
}

/** "51°30′26.6″N 0°07′40.1″W". */
export const formatDms = ({ lat, lon }: Place): string => `${inDms(lat, 'NS')} ${inDms(lon, 'EW')}`;

/** What makes a notebook entry a point on the map. */
export const readingAt = (place: Place): Reading => ({
  headline: formatDecimal(place),
  lat: roundTo(place.lat, DECIMALS),
  lon: roundTo(place.lon, DECIMALS),
});
