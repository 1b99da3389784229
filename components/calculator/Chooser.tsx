import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { useLook } from '@/context/look';
import { listingOf, type CalculatorId } from '@/lib/calculators/directory';

const FIT_ON_A_PHONE = 3;

type Props = { ids: CalculatorId[]; value: CalculatorId; onChange: (id: CalculatorId) => void };

/** A row of calculators. One that is too long to see at once can be unfolded. */
export function Chooser({ ids, value, onChange }: Props): ReactNode {
  const { tw } = useLook();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chips = (
    <Chips
      label="Calculator"
      wrap={isUnfolded}
      options={ids.map(listingOf).map(({ id, name, icon }) => ({ value: id, label: name, icon }))}
      value={value}
      onChange={(id) => {
        setIsUnfolded(false);
        onChange(id);
      }}
    />
  );
  if (ids.length <= FIT_ON_A_PHONE) return chips;
  return (
    <View style={tw('flex-row gap-2')}>
      <View style={tw('flex-1', !isUnfolded && 'pr-4')}>{chips}</View>
      <IconButton
        round
        fill="soft"
        label="All calculators"
        aria-expanded={isUnfolded}
        icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsUnfolded(!isUnfolded)}
      />
    </View>
  );
}
