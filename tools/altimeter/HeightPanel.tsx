import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Stage } from '@/components/ui/Stage';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { HUES } from '@/constants/colours/accents';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { useFontScale } from '@/hooks/useFontScale';
import { useNumbers } from '@/hooks/useNumbers';
import { UNKNOWN } from '@/lib/geo/lengths';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import type { Air, References } from './height';
import { Hills } from './Hills';
import { displayOf } from './reading';
import { Tape, TAPE_WIDTH } from './Tape';

const LARGEST_TEXT = 1.4;

/** Roughly what a figure and its unit take at the display size, which grows little with the text setting. */
const displayWidth = (text: string, fontScale: number): number =>
  (text.length + 1) * 40 * Math.min(fontScale, 1.2);

type Props = { air: Watchable<Air | null>; signal: Watchable<Signal>; references: References };

export function HeightPanel({ air, signal, references }: Props): ReactNode {
  const { tw, hue } = useLook();
  const fontScale = useFontScale();
  const { mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const sensed = { ...references, air: useStore(air), signal: useStore(signal) };
  const { title, basis, unit, figure, stats } = displayOf(sensed, system, mark);
  const value = figure?.value ?? null;
  const text = figure?.text ?? (sensed.signal.fix ? UNKNOWN : null);
  return (
    <>
      <Stage minHeight={170 * Math.min(fontScale, LARGEST_TEXT)}>
        {(size) => (
          <View style={[tw('overflow-hidden rounded-3xl'), size, { backgroundColor: HUES[hue].deep }]}>
            <Hills {...size} />
            <View style={[tw('absolute inset-y-0 left-0 justify-center px-3 pb-4'), { right: TAPE_WIDTH }]}>
              <Text kind="label" tone="white" centred maxFontSizeMultiplier={LARGEST_TEXT}>
                {title}
              </Text>
              <Readout
                value={text}
                unit={value === null ? undefined : unit}
                kind={text && displayWidth(text, fontScale) > size.width - TAPE_WIDTH ? 'value' : 'display'}
                tone="white"
              >
                {text === null ? (
                  <Text kind="display" tone="white" centred>
                    –
                  </Text>
                ) : undefined}
              </Readout>
              <Text kind="small" tone="white" centred maxFontSizeMultiplier={LARGEST_TEXT}>
                {basis}
              </Text>
            </View>
            <View style={tw('absolute right-0 bg-black/25')}>
              <Tape height={size.height} value={value} step={unit === 'm' ? 1 : 5} />
            </View>
          </View>
        )}
      </Stage>
      {stats.length > 0 && <Stats stats={stats} />}
    </>
  );
}
