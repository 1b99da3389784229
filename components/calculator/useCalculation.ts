import { useMemo } from 'react';

import { useSetting } from '@/context/records';
import { useToaster } from '@/context/toast';
import { useChoices } from '@/hooks/useChoices';
import { useNumbers } from '@/hooks/useNumbers';
import type { Calculator, Example, Mode } from '@/lib/calculators/calculator';
import { formChoices, type Form } from '@/lib/calculators/choices';
import type { Notation } from '@/lib/calculators/printer';
import { inSystem } from '@/lib/calculators/systems';
import { typedExample, workOut, type Work } from '@/lib/calculators/work';
import { storable } from '@/lib/numbers/amount';

export type Calculation = Work & {
  mode: Mode;
  notation: Notation;
  choose: (change: Partial<Form>) => void;
  type: (key: string, text: string) => void;
  tryExample: (example: Example) => void;
  /** Null while there is nothing to clear. */
  clear: (() => void) | null;
};

/** A calculator's remembered form, and what it comes to. */
export function useCalculation(calculator: Calculator): Calculation {
  const [system] = useSetting('unitSystem');
  const { mark } = useNumbers();
  const toaster = useToaster();
  const [form, choose] = useChoices(useMemo(() => formChoices(calculator, system), [calculator, system]));
  const mode = calculator.modes.find(({ id }) => id === form.mode) ?? calculator.modes[0];
  const notation = { system, unit: form.unit, mark };
  const typed = Object.entries(form.typed);
  const isOfJob = (key: string): boolean => key in mode.fields && !mode.fields[key].isAssumption;
  const hasJob = typed.some(([key, text]) => isOfJob(key) && text !== '');

  function replace(change: Partial<Form>, message: string): void {
    choose(change);
    if (hasJob) toaster.say(message, { label: 'Undo', run: () => choose(form) });
  }

  return {
    ...workOut(mode, form.typed, notation),
    mode,
    notation,
    choose,
    type: (key, text) => choose({ typed: { ...form.typed, [key]: storable(text) } }),
    tryExample: (example) =>
      replace(
        {
          unit: inSystem(calculator.unit, system),
          typed: { ...form.typed, ...typedExample(example, notation) },
        },
        'Example filled in',
      ),
    clear: hasJob
      ? () => replace({ typed: Object.fromEntries(typed.filter(([key]) => !isOfJob(key))) }, 'Cleared')
      : null,
  };
}
