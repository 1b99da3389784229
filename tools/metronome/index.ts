import type { Guide } from '@/components/tool/GuideSheet';

export { Metronome as Body } from './Metronome';

export const guide: Guide = {
  steps: [
    'Set the tempo with the buttons or the slider, type it, or tap along on “Tap tempo”.',
    'Each dot is one beat at that tempo. In 6/8, 9/8 and 12/8 the beats are quavers, accented in threes.',
    'It plays while this screen is open, at your media volume, even with the phone on silent.',
  ],
  trust:
    'The clicks are one looped recording, so they are as steady as your phone’s audio however busy it is. Bluetooth delays the sound, which can put the dots ahead of it.',
};
