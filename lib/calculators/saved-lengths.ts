import type { DecimalMark } from '@/lib/device/system';
import type { NotebookEntry } from '@/lib/records/entry';
import { formatQuantity, unitsOf } from '@/lib/units';

/** `text` carries its own unit, so it means the same in any length field. */
export type SavedLength = { key: string; entry: NotebookEntry; text: string };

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
    if (!unit) continue;
    [entry.value, entry.value2].forEach((value, index) => {
      if (value !== null && value > 0)
        found.push({ key: `${entry.id}.${index}`, entry, text: formatQuantity(value, unit, mark) });
    });
  }
  return found;
}
