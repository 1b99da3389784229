import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ChoiceProps } from '@/components/ui/choice';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';

/** One choice from a labelled grid, four boxes wide. */
export function Boxes({ label, options, value, onChange }: ChoiceProps<number>): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-2')}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={tw('flex-row flex-wrap gap-2')}>
        {options.map((option) => (
          <Button
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={option.value === value}
            fill={option.value === value ? 'solid' : 'outline'}
            size="small"
            style={tw('min-w-[22%] grow rounded-2xl px-1')}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
