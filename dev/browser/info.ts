import config from '@/app.json';
import type { DecimalMark, PhoneInfo } from '@/lib/device/system';

let decimalMark: DecimalMark | undefined;
let uses24HourClock: boolean | undefined;

/** The browser's language stands in for the phone's region. */
export const info: PhoneInfo = {
  appVersion: config.expo.version,
  model: 'Simulated phone',
  usesUsUnits: navigator.language.endsWith('-US'),
  // A page's first locale format is slow to build, and launch needs neither of these.
  get decimalMark() {
    decimalMark ??= (1.5).toLocaleString(navigator.language).includes(',') ? ',' : '.';
    return decimalMark;
  },
  get uses24HourClock() {
    uses24HourClock ??= !Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
      .hour12;
    return uses24HourClock;
  },
};
