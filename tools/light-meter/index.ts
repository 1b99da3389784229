import type { Guide } from '@/components/tool/GuideSheet';

export { LightCalibration as Calibration } from './LightCalibration';
export { LightMeter as Body } from './LightMeter';

export const guide: Guide = {
  steps: [
    'Lay the phone face up where you want to know the light, and keep your shadow off it.',
    'A phone with no light sensor, such as any iPhone, shows its camera instead. Aim it at a mid-grey surface there, not at the lamp. Each frame is deleted at once.',
    'Reset starts the minimum, average and maximum again.',
  ],
  trust:
    'Phone sensors differ, and so do lamps, so calibrate against a real meter if the figure matters. The camera is rougher: white paper reads about four times too high, unless you calibrated on it.',
};
