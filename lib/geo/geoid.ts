import { toByteArray } from 'base64-js';

import { wrap360 } from '@/lib/angles';

import grid from './geoid-grid.json';

const COLUMNS = 360;
const LAST_ROW = 180;

/** One signed byte of metres for each whole degree: rows run north from the South Pole, and columns east from Greenwich. */
function heightAtNode(row: number, column: number): number {
  const index = Math.min(row, LAST_ROW) * COLUMNS + (column % COLUMNS);
  // Four characters of base 64 hold three bytes, so the rest of the grid need not be decoded.
  const start = Math.floor(index / 3) * 4;
  return new Int8Array(toByteArray(grid.heights.slice(start, start + 4)))[index % 3];
}

function interpolate(degrees: number, valueAt: (node: number) => number): number {
  const node = Math.floor(degrees);
  const share = degrees - node;
  return valueAt(node) * (1 - share) + valueAt(node + 1) * share;
}

/** How far sea level (EGM96) lies above the WGS 84 ellipsoid. */
export const geoidHeightM = (lat: number, lon: number): number =>
  interpolate(lat + 90, (row) => interpolate(wrap360(lon), (column) => heightAtNode(row, column)));
