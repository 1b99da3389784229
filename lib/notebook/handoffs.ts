import type { ToolId } from '@/constants/catalogue';
import type { DecimalMark } from '@/lib/device/system';
import { formatNumber } from '@/lib/numbers/format';
import type { NotebookEntry } from '@/lib/records/entry';
import { unitBySymbol } from '@/lib/units';

/** A tool that can carry on from an entry, and the route parameters that tell it how. */
type Handoff = { label: string; toolId: ToolId; params: Record<string, string> };

export function handoffsOf(
  { id, toolId, value, unit, lat, imageUri }: NotebookEntry,
  mark: DecimalMark,
): Handoff[] {
  const known = unitBySymbol(unit);
  const handoffs: Handoff[] = [];
  if (lat !== null) handoffs.push({ label: 'Show on map', toolId: 'map', params: { entry: id } });
  if (imageUri !== null) handoffs.push({ label: 'Read text', toolId: 'text-reader', params: { entry: id } });
  if (value === null) return handoffs;
  if (toolId === 'protractor') {
    const params = { calculator: 'mitre', angle: String(value) };
    handoffs.push({ label: 'Mitre this angle', toolId: 'maths', params });
  }
  if (known) {
    // The converter reads it as if typed, and where the mark is a comma 2.125 would be thousands.
    const params = { value: formatNumber(value, mark), from: known.id };
    handoffs.push({ label: 'Convert', toolId: 'converter', params });
  }
  return handoffs;
}
