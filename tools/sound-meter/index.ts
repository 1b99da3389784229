import type { Guide } from '@/components/tool/GuideSheet';

export { SoundCalibration as Calibration } from './SoundCalibration';
export { SoundMeter as Body } from './SoundMeter';

export const guide: Guide = {
  steps: [
    'Point the bottom of the phone at the sound, and keep your fingers off the microphone.',
    'Switch on A-weighting to hear as an ear does. Most noise limits are given in dBA.',
    'The average is of sound energy, so loud moments count for more. Reset starts it again.',
  ],
  trust:
    'Microphones differ widely, so until you calibrate it against a real meter it may be out by 20 dB or more, and it stops at about 94 dB. Some phones also turn loud sounds down. Use it to compare sounds, never to decide that one is safe.',
};
