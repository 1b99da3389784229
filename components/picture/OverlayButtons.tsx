import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

const ON_PICTURE = { round: true, fill: 'plain', tone: 'white' } as const;
const PILL = 'absolute bottom-2 flex-row items-center rounded-full border border-white/25 bg-black/70';

const DIRECTIONS = [
  { label: 'Look left', icon: 'chevron-back', x: -1, y: 0 },
  { label: 'Look up', icon: 'chevron-up', x: 0, y: -1 },
  { label: 'Look down', icon: 'chevron-down', x: 0, y: 1 },
  { label: 'Look right', icon: 'chevron-forward', x: 1, y: 0 },
] as const;

type ZoomProps = {
  /** From 0, right out, to 1, right in. */
  zoom: number;
  text?: string | null;
  onStep: (direction: number) => void;
};

export function ZoomButtons({ zoom, text, onStep }: ZoomProps): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw(PILL, 'right-2')}>
      <IconButton
        {...ON_PICTURE}
        label="Zoom out"
        icon="remove"
        disabled={zoom <= 0}
        onPress={() => onStep(-1)}
      />
      {text ? (
        <Text kind="strong" tone="white" tabular>
          {text}
        </Text>
      ) : null}
      <IconButton {...ON_PICTURE} label="Zoom in" icon="add" disabled={zoom >= 1} onPress={() => onStep(1)} />
    </View>
  );
}

export function PanButtons({ onStep }: { onStep: (x: number, y: number) => void }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw(PILL, 'left-2')}>
      {DIRECTIONS.map(({ label, icon, x, y }) => (
        <IconButton key={label} {...ON_PICTURE} label={label} icon={icon} onPress={() => onStep(x, y)} />
      ))}
    </View>
  );
}
