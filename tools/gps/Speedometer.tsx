import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useFontScale } from '@/hooks/useFontScale';
import { useNumbers } from '@/hooks/useNumbers';
import type { Size } from '@/lib/drawing';
import { UNKNOWN } from '@/lib/geo/lengths';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import { formatSpeed, SPEED_UNITS, speedOf, type SpeedUnit } from './reading';
import { SpeedDial } from './SpeedDial';

const SMALLEST_DIAL = { plain: 140, withScale: 210 };
const OPTIONS = SPEED_UNITS.map((value) => ({ value, label: value }));

type Props = Size & { signal: Watchable<Signal>; unit: SpeedUnit; onUnit: (unit: SpeedUnit) => void };

/** As room runs out, the dial loses its scale and moves beside the units, and then only the figure is left. */
export function Speedometer({ width, height, signal, unit, onUnit }: Props): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const fontScale = useFontScale();
  const speed = useStore(signal, (now) => speedOf(now, unit));
  const room = Math.min(width, height, 480) - 32;
  const hasScale = room >= SMALLEST_DIAL.withScale;
  const size = hasScale ? room : Math.min(height - 12, width / 2);
  const hasDial = hasScale || size >= SMALLEST_DIAL.plain * fontScale;
  return (
    <View
      style={tw(
        'h-full w-full items-center rounded-2xl border border-outline bg-card px-4',
        hasScale ? 'justify-center' : 'flex-row flex-wrap content-center justify-between gap-x-3',
      )}
    >
      <View style={tw(hasDial && 'items-center justify-center', hasDial && !hasScale && 'top-4')}>
        {hasDial && <SpeedDial size={size} speed={speed} hasScale={hasScale} />}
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
      </View>
      <View style={tw(hasScale && 'absolute bottom-4')}>
        <Segments label="Speed unit" options={OPTIONS} value={unit} onChange={onUnit} />
      </View>
    </View>
  );
}
