import type { Guide } from '@/components/tool/GuideSheet';

export { Gps as Body } from './Gps';

export const guide: Guide = {
  steps: [
    'Stand where you can see the sky, and wait for the accuracy to settle.',
    'Tap any form of the coordinates to copy it.',
    'Save keeps the point in your notebook and puts it on the map.',
  ],
  trust:
    'A phone is usually within 5 to 10 m in the open, and worse indoors or among tall buildings. The accuracy shown is the phone’s own estimate. Course is the way you are moving, from true north. In UTM, the letter after the zone is the hemisphere.',
};
