import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Numeral } from '@/components/ui/Numeral';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';

import { BANK_CARD_MM } from './scale';

/** Shows which way round the card goes between the markers. */
export function BankCard(): ReactNode {
  const { tw, colours } = useLook();
  const { fixed } = useNumbers();
  const { long, short } = BANK_CARD_MM;
  return (
    <Card style={tw('items-center gap-1 p-3')}>
      <Svg aria-hidden width={140} height={90} viewBox="-2 -9 112 72">
        <Rect width={long} height={short} rx={4} fill={colours.accentGlow} fillOpacity={0.3} />
        <Rect x={10} y={16} width={13} height={10} rx={2} fill={colours.accent} />
        <Path d="M10 37h66" stroke={colours.secondary} strokeWidth={3} strokeDasharray="13.5 4" />
        <Path d={`M0 0h96M0 ${short}h96`} stroke={colours.accent} strokeWidth={1.5} />
        <Numeral x={103} y={0} tone="accentInk">
          A
        </Numeral>
        <Numeral x={103} y={short} tone="accentInk">
          B
        </Numeral>
      </Svg>
      <Text kind="small" centred>{`${fixed(long, 2)} × ${fixed(short, 2)} mm`}</Text>
    </Card>
  );
}
