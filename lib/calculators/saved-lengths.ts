import type { DecimalMark } from '@/lib/device/system';
import type { NotebookEntry } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';
import { convert, formatQuantity, unitsOf, type UnitId } from '@/lib/units';

import { onTape } from './printer';

/** `text` carries its own unit, so it means the same in any length field. */
export type SavedLength = { key: string; entry: NotebookEntry; text: string };

function written(value: number, unit: UnitId, mark: DecimalMark): string {
  const sixteenths = unit === 'ft' || unit === 'in' ? roundTo(convert(value, unit, 'in') * 16, 3) : 0;
  const isOnTape = sixteenths > 0 && Number.isInteger(sixteenths);
  return isOnTape ? onTape(sixteenths / 16, unit) : formatQuantity(value, unit, mark);
}

/** Each positive length in the entries. One entry may hold two, such as a width and a height. */
export function savedLengths(
  entries: readonly NotebookEntry[],
  mark: DecimalMark,
  limit: number,
): SavedLength[] {
  const units = new Map(unitsOf('length').map(({ symbol, id }) => [symbol, id]));
  const found: SavedLength[] = [];
  for (const entry of entries) {
    if (found.length >= limit) break;
    const unit = units.get(entry.unit);
    // An altitude is in metres, but it is the size of nothing.
    if (!unit || entry.toolId === 'altimeter') continue;
    [entry.value, entry.value2].forEach((value, index) => {
      if (value !== null && value > 0)
        found.push({ key: `${entry.id}.${index}`, entry, text: written(value, unit, mark) });
    });
  }
  return found;
}
