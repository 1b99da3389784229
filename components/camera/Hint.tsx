import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

/** A few words at the top of a viewfinder. */
export function Hint({ children }: { children: string }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('pointer-events-none m-2.5 self-center rounded-2xl bg-black/70 px-3 py-1')}>
      <Text kind="small" tone="white" centred maxFontSizeMultiplier={1.3}>
        {children}
      </Text>
    </View>
  );
}
