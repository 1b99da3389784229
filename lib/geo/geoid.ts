import { toByteArray } from 'base64-js';

import { wrap360 } from '@/lib/angles';

import grid from './geoid-grid.json';

const { nodesPerDegree, heights } = grid;
const COLUMNS = 360 * nodesPerDegree;
const LAST_ROW = 180 * nodesPerDegree;

/** One signed byte of metres for each node: rows run north from the South Pole, and columns east from Greenwich. */
function heightAtNode(row: number, column: number): number {
  const index = Math.min(row, LAST_ROW) * COLUMNS + (column % COLUMNS);
  // Four characters of base 64 hold three bytes, so the rest of the grid need not be decoded.
  const start = Math.floor(index / 3) * 4;
  return new Int8Array(toByteArray(heights.slice(start, start + 4)))[index % 3];
}

function interpolate(degrees: number, valueAt: (node: number) => number): number {
  const node = Math.floor(degrees * nodesPerDegree);
  const share = degrees * nodesPerDegree - node;
  return valueAt(node) * (1 - share) + valueAt(node + 1) * share;
}

/** How far sea level (EGM96) lies above the WGS 84 ellipsoid. */
export const geoidHeightM = (lat: number, lon: number): number =>
  interpolate(lat + 90, (row) => interpolate(wrap360(lon), (column) => heightAtNode(row, column)));
