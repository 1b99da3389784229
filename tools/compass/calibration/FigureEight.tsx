import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GuidedCalibration } from '@/components/tool/GuidedCalibration';
import { Button } from '@/components/ui/Button';
import { Stage } from '@/components/ui/Stage';
import { useDevice } from '@/context/device';
import { useLive } from '@/hooks/useLive';
import { useSamples } from '@/hooks/useSamples';

import { Coverage } from './Coverage';
import { watchSweep, type Sweep } from './sweep';

const STEPS = [
  'Away from metal, sweep the phone in a figure 8. Roll it to face every way, until the ring is full.',
  'Save.',
];
const UNSWEPT: Sweep = { patches: 0, outcome: null };

export function FigureEight({ methods }: { methods: ReactNode }): ReactNode {
  const { magnetometer } = useDevice();
  const [watch, setWatch] = useState(watchSweep);
  const live = useLive(UNSWEPT);
  const sweep = useStore(live);
  const isFound = sweep.outcome?.kind === 'found';

  useSamples(magnetometer, (field) => {
    const next = watch(field);
    // More sweeping refines a good fit, but putting the phone down on metal must not undo it.
    if (next && (!isFound || next.outcome?.kind === 'found')) live.publish(next);
  });

  return (
    <GuidedCalibration
      storedAs="compass"
      methods={methods}
      steps={STEPS}
      currentStep={Number(isFound)}
      outcome={sweep.outcome}
    >
      <Stage minHeight={130}>
        {({ width, height }) => <Coverage size={Math.min(width, height, 320)} sweep={sweep} />}
      </Stage>
      <Button
        label="Start again"
        fill="plain"
        size="small"
        onPress={() => {
          setWatch(watchSweep);
          live.publish(UNSWEPT);
        }}
      />
    </GuidedCalibration>
  );
}
