import type { ReactNode } from 'react';

import { FILLS } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { unitById, type UnitId } from '@/lib/units';

import type { Side } from './memory';

const SIDES = {
  from: { name: 'From unit', ...FILLS.soft },
  to: { name: 'To unit', box: 'border border-white/25 bg-black/20', tone: 'white' },
} as const;

type Props = { side: Side; unit: UnitId; onPick: (side: Side) => void };

export function UnitButton({ side, unit, onPick }: Props): ReactNode {
  const { tw } = useLook();
  const { name, box, tone } = SIDES[side];
  return (
    <Tappable
      label={`${name}: ${unitById(unit).name}`}
      style={tw('min-w-18 max-w-[55%] flex-row items-center justify-between gap-1 rounded-lg pl-3 pr-2', box)}
      onPress={() => onPick(side)}
    >
      <Text kind="heading" tone={tone} maxFontSizeMultiplier={1.5} style={tw('shrink')}>
        {unitById(unit).symbol}
      </Text>
      <Icon name="chevron-down" size={16} tone={tone} />
    </Tappable>
  );
}
