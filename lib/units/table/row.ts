/**
 * One unit. Its id and symbol are stored on users' phones, so neither may change. An id that ends in
 * -us, -uk or -metric marks a regional variant.
 *
 * Aliases are parted by commas, and one that starts with = counts only in exactly that letter case.
 * Plurals, American spellings, "sq", "per" and the like need no alias: see spelling.ts.
 */
export type Row = readonly [id: string, symbol: string, name: string, size: number | Scale, aliases?: string];

/** In base units, a value is (value + offset) × factor, or factor ÷ value if the unit is reciprocal. */
export type Scale = { factor: number; offset?: number; reciprocal?: boolean };

// Each is exact by definition, in SI units.
export const INCH = 0.0254;
export const FOOT = 0.3048;
export const YARD = 0.9144;
export const MILE = 1609.344;
export const LITRE = 0.001;
export const US_GALLON = 231 * INCH ** 3;
export const UK_GALLON = 4.54609 * LITRE;
export const POUND = 0.45359237;
export const OUNCE = POUND / 16;
export const GRAVITY = 9.80665;
export const POUND_FORCE = POUND * GRAVITY;
export const BTU = 1055.05585262;
export const CALORIE = 4.184;
export const HOUR = 3600;
export const DAY = 24 * HOUR;
export const YEAR = 365.25 * DAY;
export const LIGHT_SPEED = 299792458;
