import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow, RowGroup } from '@/components/ui/Rows';
import { SectionLabel } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import type { Listing } from '@/lib/calculators/directory';

/** Search results that open a tool at one of its calculators. */
export function CalculatorLinks({ listings }: { listings: readonly Listing[] }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-2 pt-2')}>
      <SectionLabel>Calculators</SectionLabel>
      <RowGroup>
        {listings.map(({ id, tool, name, icon }) => (
          <Tinted key={id} hue={toolById(tool).hue}>
            <ActionRow
              title={`${name} calculator`}
              hint={`In ${toolById(tool).name}`}
              icon={icon}
              onPress={() => router.navigate(`/tools/${tool}?calculator=${id}`)}
            />
          </Tinted>
        ))}
      </RowGroup>
    </View>
  );
}
