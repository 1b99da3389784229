import { toByteArray } from 'base64-js';

import { wrap360 } from '@/lib/angles';

import grid from './geoid-grid.json';

/** Whole metres at each whole degree: rows run north from the South Pole, and columns east from Greenwich. */
let heights: Int8Array | undefined;

function heightAtNode(row: number, column: number): number {
  heights ??= new Int8Array(toByteArray(grid.heights).buffer);
  return heights[Math.min(row, 180) * 360 + (column % 360)];
}

function interpolate(position: number, valueAt: (node: number) => number): number {
  const node = Math.floor(position);
  const share = position - node;
  return valueAt(node) * (1 - share) + valueAt(node + 1) * share;
}

/** How far sea level (EGM96) lies above the WGS 84 ellipsoid. */
export const geoidHeightM = (lat: number, lon: number): number =>
  interpolate(lat + 90, (row) => interpolate(wrap360(lon), (column) => heightAtNode(row, column)));
