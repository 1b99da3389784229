import type { Guide } from '@/components/tool/GuideSheet';

export { LevelCalibration as Calibration } from '@/components/level/LevelCalibration';
export { SurfaceLevel as Body } from './SurfaceLevel';

export const guide: Guide = {
  steps: [
    'Lay the phone on its back, square to the edges of the surface.',
    'The bubble floats to the high side. X is left to right, and Y is bottom to top.',
    'It turns green when both are within half a degree.',
    'In Options, give the surface’s size to learn how far to raise each side.',
  ],
  trust:
    'A camera bump or a case can tilt the phone by a degree or more, so calibrate it first. You do not need a level surface to do that.',
};
