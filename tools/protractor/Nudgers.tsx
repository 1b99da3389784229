import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Nudger } from '@/components/drag/Nudger';
import type { Movable } from '@/components/drag/useMovable';
import { useLook } from '@/context/look';

import { ARM_NAMES, nudgeArm, nudgeVertex, type Figure } from './geometry';

const FOR_ARMS = ARM_NAMES.map((arm) => {
  const letter = arm.toUpperCase();
  return {
    letter,
    nudged: nudgeArm(arm),
    less: { label: `Close arm ${letter}`, icon: 'remove' },
    more: { label: `Open arm ${letter}`, icon: 'add' },
  } as const;
});

const FOR_VERTEX = [
  {
    letter: 'X',
    nudged: nudgeVertex('x'),
    less: { label: 'Move vertex left', icon: 'chevron-back' },
    more: { label: 'Move vertex right', icon: 'chevron-forward' },
  },
  {
    letter: 'Y',
    nudged: nudgeVertex('y'),
    less: { label: 'Move vertex up', icon: 'chevron-up' },
    more: { label: 'Move vertex down', icon: 'chevron-down' },
  },
] as const;

type Props = { figure: Movable<Figure>; movesVertex?: boolean; disabled?: boolean };

export function Nudgers({ figure, movesVertex, disabled }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('flex-row gap-2')}>
      {(movesVertex ? FOR_VERTEX : FOR_ARMS).map((nudger) => (
        <Nudger key={nudger.letter} by={figure} disabled={disabled} {...nudger} />
      ))}
    </View>
  );
}
