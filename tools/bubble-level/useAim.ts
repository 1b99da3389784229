import * as v from 'valibot';

import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useNumbers } from '@/hooks/useNumbers';
import { formatRise, formatSpan, SPAN_RULES } from '@/lib/level/slope';
import type { Tilt } from '@/lib/level/tilt';
import type { Amount } from '@/lib/numbers/amount';
import { defineChoicesPerSystem } from '@/lib/records/choices';

import { liftFor, missTowards, steeperAxis } from './advice';
import { GRADIENT_UNITS, gradientOf, readTarget, spelledOut, type Gradient } from './gradient';
import { strayFrom, toleranceFor } from './tolerance';

const ChoicesSchema = v.object({ unit: v.picklist(GRADIENT_UNITS), span: v.string(), target: v.string() });

const CHOICES = defineChoicesPerSystem('bubble-level', ChoicesSchema, () => ({
  unit: '°' as const,
  span: '',
  target: '',
}));

type Choices = v.InferOutput<typeof ChoicesSchema>;

/** What the user is aiming for, and what each tilt means against it. */
export type Aim = {
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
  span: Amount;
  target: Amount;
  /** As they are shown away from their fields, or null if they are not set. */
  spanText: string | null;
  targetText: string | null;
  toleranceDeg: number;
  missOf: (tilt: Tilt) => Tilt;
  strayOf: (tilt: Tilt) => number;
  isMet: (tilt: Tilt) => boolean;
  gradientAt: (tilt: Tilt) => Gradient;
  /** Null when there is nothing left to do. */
  instructionAt: (tilt: Tilt) => string | null;
};

export function useAim(): Aim {
  const [system] = useSetting('unitSystem');
  const { read, mark } = useNumbers();
  const [choices, choose] = useChoices(CHOICES[system]);
  const span = read(choices.span, SPAN_RULES[system]);
  const target = readTarget(choices.target, choices.unit, mark);
  const length = span.kind === 'value' ? span.value : null;
  const targetDeg = target.kind === 'value' ? target.value : 0;
  const strayOf = (tilt: Tilt): number => strayFrom(tilt, targetDeg);
  const isMet = (tilt: Tilt): boolean => strayOf(tilt) <= 1;
  return {
    choices,
    choose,
    span,
    target,
    spanText: formatSpan(span, system, mark),
    targetText: targetDeg > 0 ? spelledOut(choices.target, choices.unit) : null,
    toleranceDeg: toleranceFor(targetDeg),
    missOf: (tilt) => missTowards(tilt, targetDeg),
    strayOf,
    isMet,
    gradientAt: (tilt) => gradientOf(tilt[steeperAxis(tilt)], choices.unit, mark),
    instructionAt: (tilt) => {
      const { end, rise } = liftFor(tilt, targetDeg, length);
      if (rise === null) return isMet(tilt) ? null : `Raise the ${end} end`;
      // Half a degree is still 5 mm over a 600 mm shelf, so any rise that shows is given.
      const amount = formatRise(rise, system, mark);
      return isMet(tilt) && !/[1-9]/.test(amount) ? null : `Raise the ${end} end ${amount}`;
    },
  };
}
