import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { Text } from './Text';

type Props = { children: string; tone?: 'accentInk' | 'secondary' | 'good' | 'warning' };

export function Badge({ children, tone = 'accentInk' }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw(`shrink rounded-lg bg-${tone}/10 px-1.5 py-0.5`)}>
      <Text kind="badge" tone={tone}>
        {children}
      </Text>
    </View>
  );
}
