import config from '@/app.json';
import type { PhoneInfo } from '@/lib/device/system';

let uses24HourClock: boolean | undefined;

/** The browser's language stands in for the phone's region. */
export const info: PhoneInfo = {
  appVersion: config.expo.version,
  model: 'Simulated phone',
  decimalMark: (1.5).toLocaleString(navigator.language).includes(',') ? ',' : '.',
  usesUsUnits: navigator.language.endsWith('-US'),
  // A page's first date format is slow to build, and launch does not need it.
  get uses24HourClock() {
    uses24HourClock ??= !Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
      .hour12;
    return uses24HourClock;
  },
};
