import type { Guide } from '@/components/tool/GuideSheet';

export { Mirror as Body } from './Mirror';

export const guide: Guide = {
  steps: [
    'Hold the phone at arm’s length, then pinch or slide to come closer.',
    'In the dark, switch on the fill light and turn your screen’s brightness up.',
    'Freeze the picture to study it. A frozen picture is deleted when you unfreeze or leave.',
  ],
  trust:
    'Left and right are as a mirror shows them, so writing reads backwards. Close to your face, the lens makes whatever is nearest look larger.',
};
