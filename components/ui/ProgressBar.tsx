import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { tw } = useLook();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw('h-2 overflow-hidden rounded-full bg-accent/15')}
    >
      <View style={[tw('h-2 rounded-full bg-accent'), { width: `${percent}%` }]} />
    </View>
  );
}
