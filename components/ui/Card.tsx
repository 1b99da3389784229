import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLook } from '@/context/look';

/** `tinted` is for a result. */
export function Card({ tinted, style, ...rest }: ViewProps & { tinted?: boolean }): ReactNode {
  const { tw } = useLook();
  const box = tinted
    ? 'rounded-3xl border-accent/19 bg-accentWash p-5'
    : 'rounded-2xl border-outline bg-card p-4';
  return <View style={[tw('gap-3 border', box), style]} {...rest} />;
}
