import type { Guide } from '@/components/tool/GuideSheet';
import { USUAL_FIELD } from '@/lib/earth-field';

export { MagneticMeter as Body } from './MagneticMeter';

export const guide: Guide = {
  steps: [
    `Take off any magnetic case. The Earth alone gives ${USUAL_FIELD.min} to ${USUAL_FIELD.max} µT, and the small pointer stays at the peak.`,
    'To find a screw or nail, hold the phone flat on the wall and tap Find metal. That zeroes the background.',
    'Slide it slowly, without turning it. The ticks quicken as you get close. The sensor is usually near the top of the phone.',
  ],
  trust:
    'It feels only iron, steel and magnets, and a screw only within a centimetre or two. It cannot find cables or pipes, so it never shows that a place is safe to drill.',
};
