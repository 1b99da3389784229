import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';
import { useWidthForText } from '@/hooks/useFontScale';

import { IconButton } from './Button';
import { COLUMN } from './column';
import { goBack } from './go-back';
import { Text } from './Text';

export function PageTitle({ children }: { children: string }): ReactNode {
  const { tw } = useLook();
  const hasRoomForDot = useWidthForText() >= 350;
  return (
    <View style={tw('flex-row items-center gap-1.5')}>
      {hasRoomForDot && <View style={tw('h-2.5 w-2.5 rounded-full bg-accent')} />}
      <Text
        kind="title"
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={tw('shrink')}
      >
        {children}
      </Text>
    </View>
  );
}

/** `children` are the buttons on the right. */
export function PageHeader({ title, children }: { title: ReactNode; children?: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw(COLUMN, 'flex-row items-center gap-1 px-3 py-2')}>
      <IconButton label="Back" icon="chevron-back" fill="soft" tone="ink" onPress={() => goBack()} />
      <View style={tw('flex-1 pl-1.5')}>
        {typeof title === 'string' ? <PageTitle>{title}</PageTitle> : title}
      </View>
      {children}
    </View>
  );
}
