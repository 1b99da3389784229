// Mercator's projection, which keeps shapes and directions true at every latitude.
import { toDegrees, toRadians, wrap180 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';
import type { Point, Size } from '@/lib/drawing';
import type { Place } from '@/lib/geo/place';

/** The poles themselves are infinitely far away, so the map ends about 100 m short of them. */
const LAST_LATITUDE = 89.999;
const EQUATOR_M_PER_DEGREE = 111_319.491;
const ECCENTRICITY_SQUARED = 0.00669438;

const WORLD_SCALE = 0.8;
const CLOSEST_M_PER_PIXEL = 0.05;
const CLOSEST_FIT_M_PER_PIXEL = 0.4;
/** Keeps fitted points clear of the labels and buttons. */
const FIT_MARGIN = { x: 72, y: 56 };

/** The middle of the map in projected degrees, and how many pixels one of them takes. */
export type MapView = Point & { scale: number };

export const project = ({ lat, lon }: Place): Point => ({
  x: lon,
  y: toDegrees(Math.asinh(Math.tan(toRadians(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE))))),
});

const LAST_Y = project({ lat: 90, lon: 0 }).y;

export const latitudeAt = (y: number): number => toDegrees(Math.atan(Math.sinh(toRadians(y))));

/** The ground length of one projected degree. */
export function metresPerDegree(y: number): number {
  const latitude = toRadians(latitudeAt(y));
  return (
    (EQUATOR_M_PER_DEGREE * Math.cos(latitude)) /
    Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2)
  );
}

export const onScreen = (spot: Point, view: MapView, frame: Size): Point => ({
  x: frame.width / 2 + wrap180(spot.x - view.x) * view.scale,
  y: frame.height / 2 - (spot.y - view.y) * view.scale,
});

export const panned = ({ x, y, scale }: MapView, right: number, down: number): MapView => ({
  x: wrap180(x - right / scale),
  y: clamp(y + down / scale, -LAST_Y, LAST_Y),
  scale,
});

/** Whatever is at `focus`, in pixels from the middle, stays there. */
export function zoomed(view: MapView, factor: number, focus: Point = { x: 0, y: 0 }): MapView {
  const closest = Math.max(view.scale, metresPerDegree(view.y) / CLOSEST_M_PER_PIXEL);
  const scale = clamp(view.scale * factor, Math.min(view.scale, WORLD_SCALE), closest);
  const shift = 1 - scale / view.scale;
  return panned({ ...view, scale }, focus.x * shift, focus.y * shift);
}

/** Shows every spot, going whichever way round the world is shorter. */
export function fitted(spots: readonly Point[], { width, height }: Size): MapView {
  if (spots.length === 0) return { x: 0, y: 0, scale: width / 360 };
  const eastwards = new Float64Array(spots.map(({ x }) => x)).sort();
  let west = eastwards[0];
  let span = eastwards[spots.length - 1] - west;
  for (let index = 1; index < spots.length; index++) {
    const otherWay = 360 - (eastwards[index] - eastwards[index - 1]);
    if (otherWay < span) [west, span] = [eastwards[index], otherWay];
  }
  const north = spots.reduce((most, { y }) => Math.max(most, y), -LAST_Y);
  const south = spots.reduce((least, { y }) => Math.min(least, y), LAST_Y);
  const y = (north + south) / 2;
  const scale = Math.min(
    (width - 2 * FIT_MARGIN.x) / span,
    (height - 2 * FIT_MARGIN.y) / (north - south),
    metresPerDegree(y) / CLOSEST_FIT_M_PER_PIXEL,
  );
  return { x: wrap180(west + span / 2), y, scale };
}
