import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { Example } from '@/lib/calculators/calculator';
import { inSystem } from '@/lib/calculators/systems';
import type { UnitSystem } from '@/lib/records/settings';

type Props = { examples: readonly Example[]; system: UnitSystem; onPick: (example: Example) => void };

export function Examples({ examples, system, onPick }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-2 pt-1')}>
      <SectionLabel>Try an example</SectionLabel>
      <View testID="examples" style={tw('flex-row flex-wrap gap-2')}>
        {examples.map((example) => {
          const label = inSystem(example.label, system);
          return (
            <Button
              key={label}
              label={label}
              icon="flash-outline"
              size="small"
              fill="outline"
              onPress={() => onPick(example)}
            />
          );
        })}
      </View>
    </View>
  );
}
