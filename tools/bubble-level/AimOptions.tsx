import type { ReactNode } from 'react';

import { Chips } from '@/components/ui/Chips';
import { NumberField } from '@/components/ui/NumberField';
import { Segments } from '@/components/ui/Segments';
import { useSetting } from '@/context/records';
import { SPAN_RULES } from '@/lib/level/slope';

import { namesItsUnit, spelledOut } from './gradient';
import type { Aim } from './useAim';

const TARGETS = {
  metric: ['1:80', '2%', '1:40', '1:12'],
  imperial: ['1/8 in/ft', '1/4 in/ft', '2%', '1:12'],
};

export function AimOptions({ aim: { choices, choose, span, target } }: { aim: Aim }): ReactNode {
  const [system] = useSetting('unitSystem');
  const riseUnit = system === 'metric' ? 'mm/m' : 'in/ft';
  const units = [
    { value: '°', label: 'Degrees' },
    { value: '%', label: 'Percent' },
    { value: riseUnit, label: riseUnit },
  ] as const;
  const targets = ['', ...TARGETS[system]].map((value) => ({ value, label: value || 'None' }));
  return (
    <>
      <Segments
        label="Unit"
        options={units}
        value={choices.unit}
        onChange={(unit) => choose({ unit, target: spelledOut(choices.target, choices.unit) })}
      />
      <NumberField
        label="Length"
        suffix={SPAN_RULES[system].unit}
        hint="Of the shelf or pipe, to learn how far to raise it"
        value={choices.span}
        amount={span}
        onChangeText={(text) => choose({ span: text })}
      />
      <NumberField
        label="Target slope"
        suffix={namesItsUnit(choices.target) ? undefined : choices.unit}
        hint="Such as 2% or 1:40. Leave it empty for level"
        value={choices.target}
        amount={target}
        onChangeText={(text) => choose({ target: text })}
      />
      <Chips
        label="Usual slopes"
        options={targets}
        value={choices.target}
        onChange={(text) => choose({ target: text })}
        wrap
      />
    </>
  );
}
