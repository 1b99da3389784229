import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Size } from '@/lib/drawing';
import type { Place } from '@/lib/geo/place';
import { routeBetween } from '@/lib/geo/route';

import type { SavedPoint } from './points';
import { fitted, project, type MapView } from './view';

const NEAR_M = 50_000;

/** What the map has been asked to show. All but `free` move as the user does. */
export type Camera =
  { mode: 'all' } | { mode: 'point'; id: string } | { mode: 'follow' | 'free'; view: MapView };

export const createCamera = (id: string | null): StoreApi<Camera> =>
  createStore<Camera>(() => (id === null ? { mode: 'all' } : { mode: 'point', id }));

/** Near enough to be heading back to, and for a straight line on the map to be the way there. */
export const isNear = (here: Place, there: Place): boolean => routeBetween(here, there).distanceM < NEAR_M;

export function viewOf(
  camera: Camera,
  points: readonly SavedPoint[],
  here: Place | null,
  frame: Size,
): MapView {
  switch (camera.mode) {
    case 'all':
      return fitted(here ? [...points, project(here)] : points, frame);
    case 'point': {
      const point = points.find(({ id }) => id === camera.id);
      if (!point) return viewOf({ mode: 'all' }, points, here, frame);
      return fitted(here && isNear(here, point) ? [point, project(here)] : [point], frame);
    }
    case 'follow':
      return here ? { ...camera.view, ...project(here) } : camera.view;
    case 'free':
      return camera.view;
  }
}
