import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One choice from two to four, in one outlined pill. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { tw } = useLook();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw('flex-row flex-wrap rounded-[25px] border border-outline bg-bar p-0.5')}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'onAccent' : 'secondary';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={tw(
              'grow flex-row items-center justify-center gap-1.5 rounded-full px-2.5',
              isChosen && 'bg-accent',
            )}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text kind="strong" tone={tone} maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
