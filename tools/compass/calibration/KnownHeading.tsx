import { useState, type ReactNode } from 'react';

import { GuidedCalibration } from '@/components/tool/GuidedCalibration';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { useNumbers } from '@/hooks/useNumbers';
import type { CalibrationOutcome } from '@/lib/records/calibration';

import { useHeading } from '../useHeading';
import { useNorth } from '../useNorth';
import { offsetFrom } from './offset';

const STEPS = [
  'Type a heading that you know, such as a street’s.',
  'Point the phone that way, and tap Measure.',
  'Save.',
];

export function KnownHeading({ methods }: { methods: ReactNode }): ReactNode {
  const north = useNorth();
  const live = useHeading(north.natural);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<CalibrationOutcome | null>(null);
  const amount = useNumbers().read(typed, { unit: 'deg', min: 0, max: 360 });
  const hasHeading = amount.kind === 'value';
  return (
    <GuidedCalibration
      storedAs="compass"
      methods={methods}
      steps={STEPS}
      currentStep={Number(hasHeading) + Number(outcome?.kind === 'found')}
      outcome={outcome}
    >
      <NumberField
        label="Known heading"
        suffix="°"
        hint={`Clockwise from ${north.name.toLowerCase()}`}
        value={typed}
        amount={amount}
        onChangeText={(text) => {
          setTyped(text);
          setOutcome(null);
        }}
      />
      <Button
        label="Measure"
        fill={outcome?.kind === 'found' ? 'soft' : 'solid'}
        disabled={!hasHeading}
        onPress={() => hasHeading && setOutcome(offsetFrom(live.getState(), amount.value - north.shift))}
      />
    </GuidedCalibration>
  );
}
