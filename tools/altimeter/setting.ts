import type { Amount } from '@/lib/numbers/amount';
import { convert } from '@/lib/units/convert';

import { seaLevelFrom } from './atmosphere';
import { SEA_LEVEL_HPA } from './height';

export const SETTING_UNITS = {
  height: { metric: 'm', imperial: 'ft' },
  pressure: { metric: 'hPa', imperial: 'inHg' },
} as const;

export type Known = keyof typeof SETTING_UNITS;
type SettingUnit = (typeof SETTING_UNITS)[Known]['metric' | 'imperial'];

const isWeather = (hPa: number): boolean => hPa >= SEA_LEVEL_HPA.min && hPa <= SEA_LEVEL_HPA.max;

/** The sea-level pressure in hPa that the typed height or pressure stands for, or why it cannot be right. */
export function seaLevelFor(amount: Amount, unit: SettingUnit, hereHPa: number): number | string {
  if (amount.kind === 'problem') return amount.message;
  if (amount.kind === 'empty') return 'Enter a number';
  if (unit === 'm' || unit === 'ft') {
    const hPa = seaLevelFrom(hereHPa, convert(amount.value, unit, 'm'));
    return isWeather(hPa)
      ? hPa
      : 'The air pressure here does not fit that height. Check the number and its unit';
  }
  const hPa = convert(amount.value, unit, 'hPa');
  return isWeather(hPa)
    ? hPa
    : 'Sea-level pressure is always near 1013 hPa or 29.92 inHg. Check the number and its unit';
}
