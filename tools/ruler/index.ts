import type { Guide } from '@/components/tool/GuideSheet';

export { Ruler as Body } from './Ruler';
export { RulerCalibration as Calibration } from './RulerCalibration';

export const guide: Guide = {
  steps: [
    'Lay the object on the screen, or against its left edge.',
    'Drag markers A and B to its two ends, looking straight down at each.',
    'Tap the arrows to move a marker by a hair, or hold them to keep it moving.',
  ],
  trust:
    'Calibrate it once with a bank card: until then, some phones are several per cent out. After that, expect to be within about half a millimetre. It is no substitute for callipers.',
};
