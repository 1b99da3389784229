import * as v from 'valibot';

import { defineChoices, type Choices } from '@/lib/records/choices';
import type { UnitSystem } from '@/lib/records/settings';

import type { Calculator } from './calculator';
import { inSystem, LENGTH_UNITS, type LengthUnit } from './systems';
import type { Typed } from './work';

/** The calculator that each tool was left at. */
export const LAST_USED = defineChoices(
  'calculators',
  v.object({ materials: v.string(), maths: v.string() }),
  {
    materials: '',
    maths: '',
  },
);

export type Form = { mode: string; unit: LengthUnit; typed: Typed };

/** Each system has its own, as a typed size means something else in the other. */
export const formChoices = ({ id, unit, modes }: Calculator, system: UnitSystem): Choices<Form> =>
  defineChoices(
    `calculators.${id}.${system}`,
    v.object({
      mode: v.string(),
      unit: v.picklist(LENGTH_UNITS[system]),
      typed: v.record(v.string(), v.string()),
    }),
    { mode: modes[0].id, unit: inSystem(unit, system), typed: {} },
  );
