import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

export function Marks({ marks }: { marks: string[] }): ReactNode {
  const { tw } = useLook();
  return (
    <Card style={tw('gap-2 p-3')}>
      <SectionLabel>Marks</SectionLabel>
      <Text kind="small">From the start of the span to the near edge of each item.</Text>
      <View role="list" style={tw('flex-row flex-wrap gap-1.5')}>
        {marks.map((mark, index) => (
          <View
            key={index}
            role="listitem"
            accessible
            style={tw('min-w-24 rounded-lg bg-accentWash px-2.5 py-1.5')}
          >
            <Text kind="badge" tone="accentInk">
              {`Item ${index + 1}`}
            </Text>
            <Text kind="strong" tabular>
              {mark}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
