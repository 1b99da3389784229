import type { DecimalMark } from '@/lib/device/system';
import { formatNumber } from '@/lib/numbers/format';
import type { NotebookEntry } from '@/lib/records/entry';
import type { UnitSystem } from '@/lib/records/settings';
import { convert, unitBySymbol } from '@/lib/units';

/** For each system, the symbols of the other one's units and what takes their place. */
const COUNTERPARTS: Record<UnitSystem, Partial<Record<string, string>>> = {
  imperial: {
    mm: 'in',
    cm: 'in',
    m: 'ft',
    km: 'mi',
    'cm²': 'in²',
    'm²': 'ft²',
    'cm³': 'in³',
    'm³': 'ft³',
    L: 'US gal',
    lx: 'fc',
  },
  metric: {
    in: 'cm',
    ft: 'm',
    mi: 'km',
    'in²': 'cm²',
    'ft²': 'm²',
    'in³': 'cm³',
    'ft³': 'm³',
    'yd³': 'm³',
    'US gal': 'L',
    fc: 'lx',
  },
};

const SIGNIFICANT_DIGITS = 4;

/** A reading that was saved in the other unit system, restated in the user's own. */
export function equivalentOf(entry: NotebookEntry, system: UnitSystem, mark: DecimalMark): string | null {
  const symbol = COUNTERPARTS[system][entry.unit];
  // In the converter, the unit was the user's own choice.
  if (!symbol || entry.value === null || entry.toolId === 'converter') return null;
  const [from, to] = [entry.unit, symbol].map((each) => unitBySymbol(each)!.id);
  return `${formatNumber(convert(entry.value, from, to), mark, SIGNIFICANT_DIGITS)} ${symbol}`;
}
