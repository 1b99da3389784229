import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

export type Warning = { words: string; remark: string };

type Props = { words: string; isWarning?: boolean; remark?: string; children?: ReactNode };

/** What the reading means. It keeps its height, so that the gauge stays still. */
export function Verdict({ words, isWarning, remark, children }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('items-center gap-0.5')}>
      <View aria-live={isWarning ? 'polite' : 'off'} style={tw('max-w-full flex-row items-center gap-1.5')}>
        {isWarning && <Icon name="warning-outline" size={18} tone="warning" />}
        <Text testID="verdict" kind="title" tone={isWarning ? 'warning' : 'ink'} centred style={tw('shrink')}>
          {words}
        </Text>
      </View>
      {children ?? (
        <Text kind="small" centred>
          {remark}
        </Text>
      )}
    </View>
  );
}
