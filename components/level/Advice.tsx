import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

type Props = { isGood: boolean; verdict: string | null; remarks: (string | false | null)[] };

/** A line never breaks between a number and its unit. */
const unbroken = (text: string): string => text.replace(/(\d) /g, '$1\u00a0');

/** Says in words what the colour and the bubble show. It keeps its height, so that the instrument stays still. */
export function Advice({ isGood, verdict, remarks }: Props): ReactNode {
  const { tw } = useLook();
  const tone = isGood ? 'good' : 'ink';
  return (
    <View style={tw('min-h-15 items-center gap-0.5')}>
      <View style={tw('max-w-full flex-row items-center gap-1.5')}>
        {isGood && <Icon name="checkmark-circle" tone={tone} />}
        <Text
          testID="advice"
          kind="heading"
          tone={tone}
          centred
          maxFontSizeMultiplier={1.3}
          style={tw('shrink')}
        >
          {unbroken(verdict ?? 'Waiting for the sensor')}
        </Text>
      </View>
      <Text kind="small" centred maxFontSizeMultiplier={1.3}>
        {unbroken(remarks.filter(Boolean).join(' · '))}
      </Text>
    </View>
  );
}
