import type { Guide } from '@/components/tool/GuideSheet';

export { Maths as Body } from './Maths';

export const guide: Guide = {
  steps: [
    'Choose a calculator from the top row. The diagram shows what to measure.',
    'Type sizes as you would write them, such as 30 cm, 1 1/2 or 5′ 3″.',
    'Once the notebook holds a length, Insert puts it in any length field.',
    'Tap the answer to copy it. Save keeps the sizes and the working too.',
  ],
  trust:
    'An answer is as good as your measurements. Only what is shown is rounded: lengths to a millimetre or finer, or to 1/16 in. Try a mitre on an offcut first.',
};
