import type { Guide } from '@/components/tool/GuideSheet';

export { CoordinateMap as Body } from './CoordinateMap';

export const guide: Guide = {
  steps: [
    'Points that you save in GPS appear here. Add point takes pasted coordinates, or where you stand.',
    'Drag, pinch or double-tap the map, or use its buttons to zoom, fit everything in or follow yourself.',
    'Tap a point, or pick it from Points, for its distance and bearing as you walk back.',
  ],
  trust:
    'North is up, and bearings are from true north. Distances are as the crow flies: the map knows nothing of paths, water or cliffs. The scale bar is true across the middle of the map.',
};
