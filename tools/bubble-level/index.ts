import type { Guide } from '@/components/tool/GuideSheet';

export { LevelCalibration as Calibration } from '@/components/level/LevelCalibration';
export { BubbleLevel as Body } from './BubbleLevel';

export const guide: Guide = {
  steps: [
    'Stand the phone on any edge, or lay it flat. For a post, hold its side against it.',
    'The bubble floats to the high end, and turns green within half a degree.',
    'In Options, give the length to learn how far to raise the low end, or set a slope to aim for. A shallow slope turns green only within a fifth of it, so 1:80 passes from 1:100 to 1:67.',
    '“Zero here” measures from the phone’s present tilt instead of from level.',
  ],
  trust:
    'Side buttons, a case or a camera bump can tilt the phone by a degree or more. Calibrate on the edge you will use, and rest the phone on a straight edge for long spans.',
};
