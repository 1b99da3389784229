import { useMemo } from 'react';
import * as v from 'valibot';

import { useChoices } from '@/hooks/useChoices';
import { useNumbers } from '@/hooks/useNumbers';
import { USUAL_FIELD, type FieldRange } from '@/lib/earth-field';
import type { Amount } from '@/lib/numbers/amount';
import { defineChoices } from '@/lib/records/choices';
import { between } from '@/lib/records/fields';

import { earthFieldAt, formatDeclination, readDeclination } from './declination';

const NorthSchema = v.object({
  wanted: v.picklist(['magnetic', 'true']),
  place: v.nullable(v.object({ lat: between(-90, 90), lon: between(-180, 180) })),
  typed: v.string(),
});

type NorthChoices = v.InferOutput<typeof NorthSchema>;

const CHOICES = defineChoices('compass.north', NorthSchema, { wanted: 'magnetic', place: null, typed: '' });

export type North = {
  choices: NorthChoices;
  choose: (change: Partial<NorthChoices>) => void;
  typedAmount: Amount;
  declinationText: string | null;
  /** Magnetic until the declination is known, whichever is wanted. */
  name: 'Magnetic north' | 'True north';
  /** Degrees to add to a magnetic heading. */
  shift: number;
  /** The strengths that count as undisturbed at the place that is set. */
  natural: FieldRange;
};

export function useNorth(): North {
  const { mark } = useNumbers();
  const [choices, choose] = useChoices(CHOICES);
  const { wanted, place, typed } = choices;
  const modelled = useMemo(() => place && earthFieldAt(place, new Date()), [place]);
  const typedAmount = readDeclination(typed, mark);
  const declination = typedAmount.kind === 'value' ? typedAmount.value : (modelled?.declination ?? null);
  const isTrue = wanted === 'true' && declination !== null;
  return {
    choices,
    choose,
    typedAmount,
    declinationText: declination === null ? null : formatDeclination(declination, mark),
    name: isTrue ? 'True north' : 'Magnetic north',
    shift: isTrue ? declination : 0,
    natural: modelled?.natural ?? USUAL_FIELD,
  };
}
