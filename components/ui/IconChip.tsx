import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';

import { Icon } from './Icon';

type Props = { icon: IconName; small?: boolean; muted?: boolean };

/** An icon on a wash of the accent. */
export function IconChip({ icon, small, muted }: Props): ReactNode {
  const { tw } = useLook();
  const box = small ? 'h-9 w-9 rounded-xl' : 'h-11 w-11 rounded-[14px]';
  return (
    <View style={tw('items-center justify-center', box, muted ? 'bg-quiet/10' : 'bg-accentGlow/16')}>
      <Icon name={icon} size={small ? 19 : 24} tone={muted ? 'quiet' : 'accent'} />
    </View>
  );
}
