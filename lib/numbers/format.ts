import type { DecimalMark } from '@/lib/device/system';
import { roundTo } from '@/lib/rounding';

/** With exactly this many decimals, and never "-0.0". */
export function formatFixed(value: number, decimals: number, mark: DecimalMark): string {
  const text = value.toFixed(decimals);
  return (Number(text) === 0 ? text.replace('-', '') : text).replace('.', mark);
}

/** With at most this many decimals. */
export function formatRounded(value: number, decimals: number, mark: DecimalMark): string {
  return String(roundTo(value, decimals)).replace('.', mark);
}

/** A float can fall just short of a half, which would round 161.13125 down while 1611.3125 goes up. */
const PAST_FLOAT_NOISE = 1 + 8 * Number.EPSILON;

export const toDigits = (value: number, digits: number): number =>
  Number((value * PAST_FLOAT_NOISE).toPrecision(digits));

export const toSixteenth = (inches: number): number => Math.round(inches * 16) / 16;

/** To ten significant digits unless told otherwise, though no digit before the decimal mark is dropped. */
export function formatNumber(value: number, mark: DecimalMark, digits: number = 10): string {
  const size = Math.abs(value);
  const isHuge = size >= 1e15;
  const isLong = size >= 10 ** digits && !isHuge;
  const rounded = isLong ? Number(value.toFixed(0)) : toDigits(value, digits);
  // Below a millionth, String turns to e-notation by itself.
  return (isHuge ? rounded.toExponential().replace('+', '') : String(rounded)).replace('.', mark);
}

/** A printed number cut at its thousands, as 12, 345 and 678.9. Four digits read well enough whole. */
export function thousandsOf(number: string): string[] {
  const long = /^([+-]?\d{5,})(.*)/.exec(number);
  if (!long) return [number];
  const groups = long[1].split(/\B(?=(?:\d{3})+$)/);
  groups[groups.length - 1] += long[2];
  return groups;
}

/** Degrees of angle, primes and per cent sit against their number; other symbols follow a space. */
export function withSymbol(number: string, symbol: string): string {
  return /^[°′″%]?$/.test(symbol) ? number + symbol : `${number} ${symbol}`;
}

const signOf = (value: number, roundedSize: number): string => (value < 0 && roundedSize > 0 ? '-' : '');

/** "2 7/16": to the nearest sixteenth, in lowest terms. */
export function formatFraction(value: number): string {
  const sixteenths = Math.round(Math.abs(value) * 16);
  const whole = Math.floor(sixteenths / 16);
  const rest = sixteenths % 16;
  const sign = signOf(value, sixteenths);
  if (rest === 0) return `${sign}${whole}`;
  const divisor = [8, 4, 2].find((each) => rest % each === 0) ?? 1;
  return `${sign}${whole > 0 ? `${whole} ` : ''}${rest / divisor}/${16 / divisor}`;
}

/** "98 7/16 in". */
export const formatInches = (inches: number): string => `${formatFraction(inches)} in`;

/** "8 ft 2 7/16 in". It rounds before it splits, so the inches never reach 12. */
export function formatFeetAndInches(inches: number): string {
  const size = toSixteenth(Math.abs(inches));
  const feet = Math.floor(size / 12);
  return `${signOf(inches, size)}${feet > 0 ? `${feet} ft ` : ''}${formatInches(size % 12)}`;
}

/** It rounds to tenths before it splits, so the small unit never makes up a whole large one. */
function inTwoUnits(
  value: number,
  large: string,
  perLarge: number,
  small: string,
  mark: DecimalMark,
): string {
  const size = Math.round(Math.abs(value) * 10) / 10;
  const wholes = Math.floor(size / perLarge);
  const rest = formatRounded(size % perLarge, 1, mark);
  return `${signOf(value, size)}${wholes > 0 ? `${wholes} ${large} ` : ''}${rest} ${small}`;
}

/** "3 lb 4.5 oz". */
export const formatPoundsAndOunces = (ounces: number, mark: DecimalMark): string =>
  inTwoUnits(ounces, 'lb', 16, 'oz', mark);

/** "11 st 4.5 lb". */
export const formatStonesAndPounds = (pounds: number, mark: DecimalMark): string =>
  inTwoUnits(pounds, 'st', 14, 'lb', mark);
