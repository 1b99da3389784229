import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

type Props = InputProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactNode {
  const { tw } = useLook();
  const { label, value, onChangeText } = props;
  return (
    <View style={tw('flex-row items-center gap-2 rounded-2xl border border-outline bg-bar pl-3.5')}>
      <Icon name="search-outline" size={18} tone="quiet" />
      <Input
        placeholder={label}
        maxFontSizeMultiplier={1.5}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...props}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          fill="plain"
          tone="quiet"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
