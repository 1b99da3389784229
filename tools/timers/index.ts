import type { Guide } from '@/components/tool/GuideSheet';

export { Timers as Body } from './Timers';

export const guide: Guide = {
  steps: [
    'Tap a preset to start it at once, or key in a time: 1, 3, 0 makes 1 min 30 s.',
    'Run as many as you like. Tap a timer’s label to rename it.',
    'In Pocketwright a timer rings for up to a minute, whichever tool is open. Elsewhere, a notification tells you.',
  ],
  trust:
    'Timers follow the phone’s clock, so they carry on with the app closed. The ring in the app uses your media volume. Do Not Disturb, or an iPhone’s silent switch, can mute the notification.',
};
