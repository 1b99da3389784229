import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';

import type { PhoneInfo } from '@/lib/device/system';

export function readPhoneInfo(): PhoneInfo {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
    model: modelName,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    usesUsUnits: locale.measurementSystem === 'us',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
