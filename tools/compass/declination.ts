import { magneticField } from 'magvar';

import type { DecimalMark } from '@/lib/device/system';
import { naturalRangeAround, type FieldRange } from '@/lib/earth-field';
import { readAmount, type Amount } from '@/lib/numbers/amount';
import { formatFixed } from '@/lib/numbers/format';
import { problem } from '@/lib/numbers/unreadable';

const SIDE = /^\s*(east|west|e|w)(?![a-z])|([^a-z])(east|west|e|w)\s*$/i;

type Spot = { lat: number; lon: number; heightKm?: number };

/** By the World Magnetic Model: how many degrees east of true north a needle points, and how strong the field may read. */
export function earthFieldAt(
  { lat, lon, heightKm = 0 }: Spot,
  when: Date | number,
): { declination: number; natural: FieldRange } {
  const { declination, f: nanoteslas } = magneticField(lat, lon, heightKm, when);
  return { declination, natural: naturalRangeAround(nanoteslas / 1000) };
}

export const formatDeclination = (degrees: number, mark: DecimalMark): string =>
  `${formatFixed(Math.abs(degrees), 1, mark)}° ${degrees < 0 ? 'W' : 'E'}`;

/** Reads a declination as maps print it: "3.5° W" and "−3.5" are the same. */
export function readDeclination(text: string, mark: DecimalMark): Amount {
  const [, before, , after] = SIDE.exec(text) ?? [];
  const side = before ?? after;
  const amount = readAmount(text.replace(SIDE, '$2'), { unit: 'deg', min: -180, max: 180 }, mark);
  if (amount.kind !== 'value') return amount;
  if (side && amount.value < 0) return problem('Use a minus sign or a direction, not both');
  const value = side?.toLowerCase().startsWith('w') ? -amount.value : amount.value;
  return { kind: 'value', value, understood: formatDeclination(value, mark) };
}
