import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { Text, type TextProps } from './Text';

type Props = Pick<TextProps, 'maxFontSizeMultiplier'> & {
  children: string;
  tone?: 'accentInk' | 'secondary' | 'good' | 'warning';
};

export function Badge({ children, tone = 'accentInk', ...text }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw(`shrink rounded-lg bg-${tone}/10 px-1.5 py-0.5`)}>
      <Text kind="badge" tone={tone} {...text}>
        {children}
      </Text>
    </View>
  );
}
