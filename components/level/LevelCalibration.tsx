import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GuidedCalibration } from '@/components/tool/GuidedCalibration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useCalibration } from '@/hooks/useCalibration';
import { useLive } from '@/hooks/useLive';
import { useNumbers } from '@/hooks/useNumbers';
import { useSamples } from '@/hooks/useSamples';
import { calibrateLevel, poseProblem } from '@/lib/level/calibrate';
import { watchForSteady } from '@/lib/level/steady';
import { LEVEL_CALIBRATION } from '@/lib/level/tilt';
import type { Vector } from '@/lib/vector';

import { RestingPhone } from './RestingPhone';

const METHODS = [
  { value: 'level', label: 'Level surface' },
  { value: 'turn', label: 'Any surface' },
] as const;

const SAVE_STEP = 'Save. The back and each edge keep their own calibration, which both levels share.';

const STEPS = {
  level: [
    'Lay the phone on its back, or stand it on an edge, on a surface you know is level. Tap Measure.',
    SAVE_STEP,
  ],
  turn: [
    'Lay the phone on its back, or stand it on an edge, on any firm surface. Tap Measure.',
    'Spin it 180° on the same spot, like a plate on a table. Tap Measure again.',
    SAVE_STEP,
  ],
};

const MOVED = 'The phone kept moving. Let it rest, then measure again.';

/** Reports null if the phone would not keep still. */
function Measuring({ onDone }: { onDone: (up: Vector | null) => void }): ReactNode {
  const { accelerometer } = useDevice();
  const [watch] = useState(watchForSteady);
  const progress = useLive(0);
  useSamples(accelerometer, (sample) => {
    const steadiness = watch(sample);
    if (steadiness.kind === 'waiting') progress.publish(steadiness.progress);
    else onDone(steadiness.kind === 'steady' ? steadiness.up : null);
  });
  return (
    <Card tinted>
      <Text kind="heading" centred>
        Keep still
      </Text>
      <ProgressBar label="Measuring" fraction={useStore(progress)} />
    </Card>
  );
}

type Progress = {
  method: keyof typeof STEPS;
  positions: Vector[];
  isMeasuring?: boolean;
  problem?: string | null;
};

export function LevelCalibration(): ReactNode {
  const { mark } = useNumbers();
  const { corrections } = useCalibration(LEVEL_CALIBRATION);
  const [{ method, positions, isMeasuring, problem }, setProgress] = useState<Progress>({
    method: 'level',
    positions: [],
  });
  const isComplete = positions.length === STEPS[method].length - 1;
  const found = isComplete ? calibrateLevel(positions, corrections, mark) : null;

  function take(up: Vector | null): void {
    const refusal = up ? poseProblem(up, positions[0]) : MOVED;
    setProgress({ method, positions: up && !refusal ? [...positions, up] : positions, problem: refusal });
  }

  return (
    <GuidedCalibration
      storedAs={LEVEL_CALIBRATION}
      methods={
        <Segments
          label="Method"
          options={METHODS}
          value={method}
          onChange={(chosen) => setProgress({ method: chosen, positions: [] })}
        />
      }
      steps={STEPS[method]}
      currentStep={positions.length}
      outcome={problem ? { kind: 'refused', message: problem } : found}
    >
      <RestingPhone spins={method === 'turn'} />
      {isMeasuring ? (
        <Measuring onDone={take} />
      ) : (
        <Button
          label={isComplete ? 'Start again' : 'Measure'}
          fill={isComplete ? 'soft' : 'solid'}
          size="big"
          onPress={() =>
            setProgress(isComplete ? { method, positions: [] } : { method, positions, isMeasuring: true })
          }
        />
      )}
    </GuidedCalibration>
  );
}
