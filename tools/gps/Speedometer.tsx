import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Segments } from '@/components/ui/Segments';
import type { Size } from '@/components/ui/Stage';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { UNKNOWN } from '@/lib/geo/lengths';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import { formatSpeed, SPEED_UNITS, speedOf, type SpeedUnit } from './reading';
import { SpeedDial } from './SpeedDial';

const SMALLEST_DIAL = 210;
const OPTIONS = SPEED_UNITS.map((value) => ({ value, label: value }));

type Props = Size & { signal: Watchable<Signal>; unit: SpeedUnit; onUnit: (unit: SpeedUnit) => void };

/** A dial where there is room for one, and otherwise a single row. */
export function Speedometer({ width, height, signal, unit, onUnit }: Props): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const speed = useStore(signal, (now) => speedOf(now, unit));
  const size = Math.min(width, height, 400) - 32;
  const hasDial = size >= SMALLEST_DIAL;
  return (
    <View
      style={tw(
        'h-full w-full items-center rounded-2xl border border-outline bg-card px-4',
        hasDial ? 'justify-center' : 'flex-row justify-between',
      )}
    >
      {hasDial && <SpeedDial size={size} speed={speed} />}
      <View accessible style={tw(hasDial && 'absolute items-center')}>
        <Text kind="label" maxFontSizeMultiplier={1.3}>
          Speed
        </Text>
        <Text
          testID="speed"
          kind={speed === null ? 'figure' : size > 280 ? 'display' : 'value'}
          tone={speed === null ? 'quiet' : 'ink'}
          tabular
          maxFontSizeMultiplier={1.1}
        >
          {speed === null ? UNKNOWN : formatSpeed(speed, mark)}
        </Text>
      </View>
      <View style={tw(hasDial && 'absolute bottom-4')}>
        <Segments label="Speed unit" options={OPTIONS} value={unit} onChange={onUnit} />
      </View>
    </View>
  );
}
