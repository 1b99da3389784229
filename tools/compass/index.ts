import type { Guide } from '@/components/tool/GuideSheet';

export { CompassCalibration as Calibration } from './calibration/CompassCalibration';
export { Compass as Body } from './Compass';

export const guide: Guide = {
  steps: [
    'Point the top edge of the phone. It need not be level. Held upright or aimed up at a hilltop, it reads where the rear camera points.',
    'Tap Lock bearing to keep a direction. The dial then says how far to turn.',
    'To match a map, tap North and choose true north.',
    'If the field reads as disturbed even in the open, calibrate with a figure 8. In South America, where it is naturally weak, also tap North and use your location.',
  ],
  trust:
    'Expect about 5° in the open. Cars, steel, speakers and magnetic cases can pull it much further, not always with a warning. Carry a real compass where your safety depends on it.',
};
