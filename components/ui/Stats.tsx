import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';
import { useWidthForText } from '@/hooks/useFontScale';
import type { Detail } from '@/lib/records/entry';

import { Text } from './Text';

type Props = { stats: readonly Detail[]; onGradient?: boolean };

function Stat({ label, value, onGradient }: Detail & Pick<Props, 'onGradient'>): ReactNode {
  const { tw } = useLook();
  const width = useWidthForText();
  // Large text leaves room for only two in a row.
  const share = width < 280 ? 'w-2/5 grow' : 'flex-1';
  const tone = onGradient ? 'white' : undefined;
  const fill = onGradient ? 'border-white/15 bg-black/20' : 'border-outline bg-card';
  return (
    <View
      accessible
      style={tw('items-center justify-center gap-0.5 rounded-2xl border px-1.5 py-2.5', share, fill)}
    >
      <Text kind="label" tone={tone} centred maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text kind="heading" tone={tone} centred tabular maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    </View>
  );
}

/** Two or three small figures side by side. */
export function Stats({ stats, onGradient }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {stats.map(({ label, value }) => (
        <Stat key={label} label={label} value={value} onGradient={onGradient} />
      ))}
    </View>
  );
}
