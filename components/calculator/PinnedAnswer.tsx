import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN } from '@/components/ui/column';
import { Text } from '@/components/ui/Text';
import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';
import type { Outcome } from '@/lib/calculators/work';

/** The answer in one line over the top of the page, for when the fields have scrolled its card away. */
export function PinnedAnswer({ outcome }: { outcome: Outcome }): ReactNode {
  const { tw, hue } = useLook();
  return (
    <View
      aria-hidden
      testID="pinned-answer"
      style={[tw('absolute inset-x-0 top-0'), { backgroundColor: HUES[hue].solid }]}
    >
      <View style={tw(COLUMN, 'min-h-10 flex-row items-center gap-2 px-4 py-1')}>
        {!outcome.kind && (
          <Text kind="title" tone="white" tabular>
            {outcome.answer.text}
          </Text>
        )}
        <Text kind="small" tone="white" numberOfLines={2} maxFontSizeMultiplier={1.3} style={tw('flex-1')}>
          {outcome.kind ? outcome.message : outcome.caption}
        </Text>
      </View>
    </View>
  );
}
