import type { Guide } from '@/components/tool/GuideSheet';

export { Stopwatch as Body } from './Stopwatch';

export const guide: Guide = {
  steps: [
    'Tap Start, then Lap as each lap ends. The fastest and slowest are marked.',
    'Leave the tool, lock the phone or close the app: it keeps counting until you pause it.',
    'Save puts the time and every lap in your notebook.',
  ],
  trust:
    'It counts by the phone’s clock, so setting that clock while it runs changes the result. Your own reactions vary by more than the hundredths that it shows.',
};
