import type { Guide } from '@/components/tool/GuideSheet';

export { Flashlight as Body } from './Flashlight';

export const guide: Guide = {
  steps: [
    'Press the big button, or tap the picture, to turn the torch on and off.',
    'SOS and Strobe start as soon as you choose them, and go on until you turn them off.',
    'In Morse, type a message and press the big button. Accented letters go as plain ones.',
    'For a softer light, use the white screen. The red screen spares your night vision.',
  ],
  trust:
    'The torch goes out when you leave this tool, switch apps or lock the phone, so leave it open while you signal. The screen stays awake for you. Some torches cannot keep up with the fastest strobe, and a hot phone may dim its torch or put it out.',
};
