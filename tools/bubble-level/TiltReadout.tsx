import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Advice } from '@/components/level/Advice';
import type { Level } from '@/components/level/useLevel';
import { Readout } from '@/components/tool/Readout';

import type { Aim } from './useAim';

export function TiltReadout({ level, aim, roomy }: { level: Level; aim: Aim; roomy?: boolean }): ReactNode {
  const reading = useStore(level.live);
  const isMet = reading !== null && aim.isMet(reading);
  const [value = null, unit] = reading ? aim.gradientAt(reading).text.split(' ') : [];
  const instruction = reading && aim.instructionAt(reading);
  const success = aim.targetText || reading?.isRelative ? 'On target' : 'Level';
  return (
    <View>
      <Readout value={value} unit={unit} kind={roomy ? 'giant' : 'display'} tone={isMet ? 'good' : 'ink'} />
      <Advice
        isGood={isMet}
        verdict={isMet ? success : instruction}
        remarks={[
          isMet && instruction,
          aim.spanText && `Length ${aim.spanText}`,
          aim.targetText && `Target ${aim.targetText}`,
          reading?.isRelative === true && 'From your zero',
          level.isHeld && 'Held',
        ]}
      />
    </View>
  );
}
