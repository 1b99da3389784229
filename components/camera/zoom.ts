import { clamp } from '@/lib/clamp';

/** Zoom runs from 0 to 1 in this many steps. */
export const ZOOM_STEPS = 120;
export const STEPS_PER_TAP = 10;

/** Sets the pace of a pinch where the camera does not say how far it zooms. */
const USUAL_MAX_ZOOM = 8;

const onStep = (zoom: number): number => Math.round(clamp(zoom, 0, 1) * ZOOM_STEPS) / ZOOM_STEPS;

export const tappedZoom = (zoom: number, direction: number): number =>
  onStep(zoom + (direction * STEPS_PER_TAP) / ZOOM_STEPS);

/** Fingers that move twice as far apart double the magnification, which is `maxZoom ** zoom`. */
export const pinchedZoom = (zoom: number, spread: number, maxZoom: number | null): number =>
  maxZoom === 1 ? zoom : onStep(zoom + Math.log(spread) / Math.log(maxZoom ?? USUAL_MAX_ZOOM));
