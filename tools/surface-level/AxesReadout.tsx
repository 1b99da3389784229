import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Advice } from '@/components/level/Advice';
import type { Level } from '@/components/level/useLevel';
import { Readout } from '@/components/tool/Readout';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import type { Tilt } from '@/lib/level/tilt';

import { AXES, formatAxes } from './advice';

type Props = { level: Level; instructionAt: (tilt: Tilt) => string | null };

export function AxesReadout({ level, instructionAt }: Props): ReactNode {
  const { tw } = useLook();
  const { fixed, mark } = useNumbers();
  const reading = useStore(level.live);
  const instruction = reading && instructionAt(reading);
  const isGood = reading !== null && instruction === null;
  const success = reading?.isRelative ? 'On target' : 'Level';
  return (
    <>
      <Readout value={reading && formatAxes(reading, mark)}>
        <View style={tw('flex-row gap-2')}>
          {AXES.map(({ axis }) => (
            <View
              key={axis}
              style={tw(
                'flex-1 flex-row items-center justify-between rounded-2xl border px-3 py-1.5',
                isGood ? 'border-good/30 bg-good/10' : 'border-outline bg-card',
              )}
            >
              <Text
                kind="strong"
                tone="secondary"
                maxFontSizeMultiplier={1.2}
              >{`${axis.toUpperCase()} `}</Text>
              <Text kind="value" tone={isGood ? 'good' : 'ink'} tabular maxFontSizeMultiplier={1}>
                {reading ? `${fixed(reading[axis], 1)}°` : '–'}
              </Text>
            </View>
          ))}
        </View>
      </Readout>
      <Advice
        isGood={isGood}
        verdict={isGood ? success : instruction}
        remarks={[reading?.isRelative === true && 'From your zero', level.isHeld && 'Held']}
      />
    </>
  );
}
