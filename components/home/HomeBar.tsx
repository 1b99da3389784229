import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

import { BrandMark } from './BrandMark';

export function HomeBar(): ReactNode {
  const { tw } = useLook();
  const name = { kind: 'title', maxFontSizeMultiplier: 1.2, style: tw('text-[20px]') } as const;
  return (
    <View style={tw('w-full max-w-[1200px] flex-row items-center gap-2 self-center px-4 py-2')}>
      <BrandMark />
      <View style={tw('flex-1')}>
        <Text role="heading" aria-level={1} {...name}>
          Pocket
          <Text tone="accent" {...name}>
            wright
          </Text>
        </Text>
      </View>
      <IconButton label="Notebook" icon="book-outline" onPress={() => router.navigate('/notebook')} />
      <IconButton label="Settings" icon="settings-outline" onPress={() => router.navigate('/settings')} />
    </View>
  );
}
