import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';

import { Text } from './Text';

/** A headline result. It is dark in both schemes, so text inside it takes the `white` tone. */
export function GradientCard({ eyebrow, children }: { eyebrow: string; children: ReactNode }): ReactNode {
  const { tw, hue } = useLook();
  const { deep, solid } = HUES[hue];
  return (
    <LinearGradient
      colors={[deep, solid]}
      start={[0, 0]}
      end={[1, 1]}
      style={tw('gap-2 overflow-hidden rounded-3xl p-5')}
    >
      <Text kind="label" tone="white">
        {eyebrow}
      </Text>
      {children}
    </LinearGradient>
  );
}
