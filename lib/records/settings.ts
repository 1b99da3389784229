import * as v from 'valibot';

import { wholeBetween } from './fields';

export const MAX_STROBE_HZ = 15;

export const SettingsSchema = v.object({
  unitSystem: v.picklist(['metric', 'imperial']),
  theme: v.picklist(['system', 'light', 'dark']),
  haptics: v.boolean(),
  strobeHz: wholeBetween(1, MAX_STROBE_HZ),
  /** 0 until the user dims the torch, which means its brightest. */
  torchLevel: wholeBetween(0, Infinity),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type UnitSystem = Settings['unitSystem'];

export const firstSettings = (usesUsUnits: boolean): Settings => ({
  unitSystem: usesUsUnits ? 'imperial' : 'metric',
  theme: 'system',
  haptics: true,
  // Under three flashes a second, the accepted threshold for photosensitive seizures.
  strobeHz: 2,
  torchLevel: 0,
});
