import type { Guide } from '@/components/tool/GuideSheet';

export { TextReader as Body } from './TextReader';

export const guide: Guide = {
  steps: [
    'Fill the picture with the print, square on and the right way up, then tap Read text. Or pick one of your photos.',
    'Check the words against the picture, which you can zoom.',
    'Copy all of it, press and hold to select a part, or save it to the notebook.',
  ],
  trust:
    'It reads print in Latin script, on the phone itself, and uploads nothing. It can confuse 0 with O and 1 with I, so check serial numbers. Handwriting, glare and curved labels read poorly.',
};
