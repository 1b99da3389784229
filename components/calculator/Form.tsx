import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { Segments } from '@/components/ui/Segments';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useWidthForText } from '@/hooks/useFontScale';
import { LENGTH_UNITS } from '@/lib/calculators/systems';
import type { Input } from '@/lib/calculators/work';

import { SavedLengths } from './SavedLengths';
import type { Calculation } from './useCalculation';

type Props = { calculation: Calculation };

function Fields({ inputs, calculation }: Props & { inputs: Input[] }): ReactNode {
  const { tw } = useLook();
  const width = useWidthForText();
  const cell = tw('grow', width < 300 ? 'w-full' : 'w-2/5');
  return (
    <View style={tw('flex-row flex-wrap gap-3')}>
      {inputs.map(({ key, field, label, symbol, text, amount }) => (
        <View key={key} style={cell}>
          <NumberField
            label={label}
            suffix={symbol}
            placeholder={field.isOptional ? '0' : undefined}
            value={text}
            amount={amount}
            onChangeText={(next) => calculation.type(key, next)}
          />
        </View>
      ))}
    </View>
  );
}

export function JobForm({ calculation }: Props): ReactNode {
  const { tw } = useLook();
  const { inputs, notation, choose, type, clear } = calculation;
  const hasUnitChoice = inputs.some(({ field }) => field.unit === 'chosen');
  return (
    <Card style={tw('p-3')}>
      <Fields calculation={calculation} inputs={inputs.filter(({ field }) => !field.isAssumption)} />
      <View style={tw('flex-row flex-wrap items-center gap-1.5')}>
        {hasUnitChoice && (
          <Segments
            label="Unit"
            options={LENGTH_UNITS[notation.system].map((unit) => ({ value: unit, label: unit }))}
            value={notation.unit}
            onChange={(unit) => choose({ unit })}
          />
        )}
        <SavedLengths inputs={inputs} onPick={type} isBrief={hasUnitChoice} />
        <Button
          label="Clear"
          size="small"
          fill="plain"
          style={tw('ml-auto px-2')}
          disabled={!clear}
          onPress={clear}
        />
      </View>
    </Card>
  );
}

export function Assumptions({ calculation }: Props): ReactNode {
  const { tw } = useLook();
  const inputs = calculation.inputs.filter(({ field }) => field.isAssumption);
  if (inputs.length === 0) return null;
  return (
    <View style={tw('gap-2 pt-1')}>
      <SectionLabel>Product and allowances</SectionLabel>
      <Card style={tw('p-3')}>
        <Fields calculation={calculation} inputs={inputs} />
      </Card>
    </View>
  );
}
