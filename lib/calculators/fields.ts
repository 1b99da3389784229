import type { AmountRules } from '@/lib/numbers/amount';
import type { UnitId } from '@/lib/units';

import type { PerSystem } from './systems';

export type Field = Omit<AmountRules, 'unit'> & {
  label: PerSystem<string>;
  /** `chosen` is the length unit that the user has picked for the calculator. */
  unit?: PerSystem<UnitId> | 'chosen';
  /** What the trade would assume. The field starts with it. */
  usual?: PerSystem<number | string>;
  /** Left empty, it counts as none. */
  isOptional?: boolean;
  /** About the product and not the job, so it sits apart and outlasts Clear. */
  isAssumption?: boolean;
};

type Maker = (label: Field['label'], more?: Partial<Field>) => Field;

const fieldLike =
  (like: Partial<Field>): Maker =>
  (label, more) => ({ label, sign: 'positive', ...like, ...more });

export const lengthField = fieldLike({ unit: 'chosen' });
export const countField = fieldLike({ whole: true });
export const positiveField = fieldLike({});
export const signedField = fieldLike({ sign: 'any' });
export const assumption = fieldLike({ isAssumption: true });

export const OPTIONAL = { isOptional: true, sign: 'zero-or-more' } as const;
