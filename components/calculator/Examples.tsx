import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { inSystem } from '@/lib/calculators/systems';

import type { Calculation } from './useCalculation';

export function Examples({
  calculation: { mode, notation, tryExample },
}: {
  calculation: Calculation;
}): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-2 pt-1')}>
      <SectionLabel>Try an example</SectionLabel>
      <View testID="examples" style={tw('flex-row flex-wrap gap-2')}>
        {mode.examples.map((example) => {
          const label = inSystem(example.label, notation.system);
          return (
            <Button
              key={label}
              label={label}
              icon="flash-outline"
              size="small"
              fill="outline"
              onPress={() => tryExample(example)}
            />
          );
        })}
      </View>
    </View>
  );
}
