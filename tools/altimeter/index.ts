import type { Guide } from '@/components/tool/GuideSheet';

export { Altimeter as Body } from './Altimeter';

export const guide: Guide = {
  steps: [
    'Outdoors, GPS gives your height above sea level.',
    'A phone with a barometer also works indoors. Tap Set altitude, and give a height you know or today’s sea-level pressure.',
    'To measure a climb, tap Zero here at the bottom and read it at the top.',
  ],
  trust:
    'GPS altitude is often 10 to 20 m out. Pressure shows a change of about a metre, but the weather moves it by 8 m for each hPa, so it can be over 100 m out until you set it. Set it again every few hours.',
};
