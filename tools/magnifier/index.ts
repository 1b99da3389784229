import type { Guide } from '@/components/tool/GuideSheet';

export { Magnifier as Body } from './Magnifier';

export const guide: Guide = {
  steps: [
    'Hold the phone a hand’s length away, then pinch or slide to zoom.',
    'If the picture blurs, hold the phone further away and zoom in more.',
    'Freeze the picture to look at it in comfort. You can then zoom and drag it, save it or read its text.',
  ],
  trust:
    'The zoom is measured from the camera’s usual view, not from life size. Most of it is digital, so the picture softens as it grows.',
};
