import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Rows';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { Detail } from '@/lib/records/entry';

/** A titled table of labels and values, or nothing if there are none. */
export function Facts({ title, facts }: { title: string; facts: readonly Detail[] }): ReactNode {
  const { tw } = useLook();
  if (facts.length === 0) return null;
  return (
    <View style={tw('gap-1.5')}>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {facts.map(({ label, value }, index) => (
          <View
            key={index}
            accessible
            style={tw('flex-row flex-wrap items-baseline justify-between gap-x-4 p-3')}
          >
            <Text kind="small">{label}</Text>
            <Text kind="strong" selectable style={tw('shrink')}>
              {value}
            </Text>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
