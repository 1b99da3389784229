import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

/** Numbered instructions. Those before `current` are ticked off. */
export function Steps({ steps, current = -1 }: { steps: readonly string[]; current?: number }): ReactNode {
  const { tw } = useLook();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} style={tw('flex-row gap-3')}>
          <View
            style={tw(
              'h-6 w-6 items-center justify-center rounded-full',
              index === current ? 'bg-accent' : 'bg-accent/12',
            )}
          >
            {index < current ? (
              <Icon name="checkmark" size={16} tone="accentInk" />
            ) : (
              <Text
                kind="badge"
                tone={index === current ? 'onAccent' : 'accentInk'}
                maxFontSizeMultiplier={1.4}
              >
                {index + 1}
              </Text>
            )}
          </View>
          <Text tone={index === current ? 'ink' : undefined} style={tw('flex-1')}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}
