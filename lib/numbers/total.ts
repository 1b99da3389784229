import type { UnitId } from '@/lib/units/categories';
import { convert, whyImpossible } from '@/lib/units/convert';
import type { Unit } from '@/lib/units/units';
import { shareRegion, unitById } from '@/lib/units/units';

import type { Label, Part } from './parts';
import { cleanSum } from './precision';
import { Unreadable } from './unreadable';

/** The unit that goes without saying in 5' 3 or 1m20. A metric one needs all its digits: 1m5 is unclear. */
const UNSPOKEN: Partial<Record<UnitId, { unit: UnitId; digits?: number }>> = {
  ft: { unit: 'in' },
  lb: { unit: 'oz' },
  st: { unit: 'lb' },
  h: { unit: 'min' },
  min: { unit: 's' },
  deg: { unit: 'arcmin' },
  arcmin: { unit: 'arcsec' },
  m: { unit: 'cm', digits: 2 },
  km: { unit: 'm', digits: 3 },
  kg: { unit: 'g', digits: 3 },
};

/** A word such as "pint" means the field's own unit, or its neighbour in the same system. Otherwise we ask. */
function meaningOf({ units }: Label, field: Unit): Unit {
  if (units.length === 1) return units[0];
  const unit = units.includes(field) ? field : units.find((each) => shareRegion(each, field));
  if (unit) return unit;
  const symbols = units.map((each) => each.symbol);
  throw new Unreadable(`Say which: ${symbols.slice(0, -1).join(', ')} or ${symbols[symbols.length - 1]}`);
}

function unspokenUnit({ numeral }: Part, larger: Unit): Unit {
  const next = UNSPOKEN[larger.id];
  const fits =
    next &&
    convert(numeral.value, next.unit, larger.id) < 1 &&
    // In 5 lb 1/2, the half could be of either unit.
    !/^\d+ ?\//.test(numeral.text) &&
    (!next.digits || numeral.text.split(/\D/)[0].length === next.digits);
  if (!fits) throw new Unreadable(`Add a unit after ${numeral.text}`);
  return unitById(next.unit);
}

/** In feet, 6-2 is more often six feet two than a subtraction. */
const mayBeFeetAndInches = (parts: Part[], field: Unit | undefined): boolean =>
  field?.id === 'ft' && parts.some(({ joint }, index) => joint === '-' && parts[index - 1]?.label === null);

/** Whether this part carries on the measurement before it, as the inches do in 5' 3" and 5'-3". */
function carriesOn(part: Part, unit: Unit | null, before: Part, unitBefore: Unit | null): boolean {
  if (part.joint.trim() === '') return true;
  if (part.joint.includes('+')) return false;
  const isHyphen = part.joint === '-';
  if (unitBefore?.id === 'ft' && (!unit || unit.id === 'in')) {
    if (isHyphen) return true;
    // Drawings write 5' - 3" for five feet three, but it reads just as well as a subtraction.
    if (before.label?.text === "'")
      throw new Unreadable(`Write 5' 3" for feet and inches, or 5 ft - 3 in to subtract`);
  }
  const mayBeRange = part.numeral.value > before.numeral.value;
  const mayBeOneMeasurement = unitBefore !== null && unitBefore !== unit;
  if (isHyphen && (mayBeRange || mayBeOneMeasurement)) {
    throw new Unreadable('Enter one amount, or put spaces round the minus sign to subtract');
  }
  return false;
}

function smallerUnit(part: Part, unit: Unit | null, larger: Unit | null): Unit {
  if (!larger) throw new Unreadable('Put a unit or a plus sign between the numbers');
  if (!unit) return unspokenUnit(part, larger);
  if (unit.factor >= larger.factor)
    throw new Unreadable('Put the larger unit first, or a plus sign between them');
  return unit;
}

/** What the parts come to in the field's unit. */
export function totalOf(parts: Part[], field: Unit | undefined): number {
  const units = parts.map(({ label }) => (label && field ? meaningOf(label, field) : null));
  // On these scales, 10 °C + 10 °F has no one answer.
  const cannotAdd = field?.category.id === 'temperature' || field?.category.id === 'fuel-economy';
  const hasOtherUnit = units.some((unit) => unit && unit !== field);
  if (cannotAdd && hasOtherUnit && parts.length > 1) {
    throw new Unreadable(`Enter one ${field.category.name.toLowerCase()}, not a sum`);
  }

  if (mayBeFeetAndInches(parts, field))
    throw new Unreadable(`Write 6' 2" for feet and inches, or 6 - 2 with spaces to subtract`);

  let total = 0;
  let sign = 1;
  parts.forEach((part, index) => {
    if (index > 0 && carriesOn(part, units[index], parts[index - 1], units[index - 1])) {
      units[index] = smallerUnit(part, units[index], units[index - 1]);
    } else {
      sign = part.joint.includes('-') ? -1 : 1;
    }
    const unit = units[index];
    // In a metre field, 20 + 30 cm could be 20.3 m or 50 cm.
    if (!unit && hasOtherUnit) throw new Unreadable(`Add a unit after ${part.numeral.text}`);
    const value = sign * part.numeral.value;
    const impossible = unit && unit.reciprocal !== field?.reciprocal && whyImpossible(value, 'positive');
    if (impossible) throw new Unreadable(impossible);
    total = cleanSum(total, unit && field ? convert(value, unit.id, field.id) : value);
  });
  return total;
}
