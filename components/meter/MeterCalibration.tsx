import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GuidedCalibration } from '@/components/tool/GuidedCalibration';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stats } from '@/components/ui/Stats';
import type { ToolId } from '@/constants/catalogue';
import { useLatest } from '@/hooks/useLatest';
import { useNumbers } from '@/hooks/useNumbers';
import { formatLevel } from '@/lib/meter/display';
import type { MeterProps } from '@/lib/meter/meter';
import type { Amount } from '@/lib/numbers/amount';
import type { CalibrationOutcome } from '@/lib/records/calibration';

import { Verdict, type Warning } from './Verdict';

const MEASURE_SECONDS = 3;

type Measured = { average: number | null; problem?: string | null };

type Props = MeterProps & {
  storedAs: ToolId;
  /** How to set the phone and the trusted meter up. */
  firstStep: string;
  /** What is wrong with the hardware at the moment. */
  warning: Warning | null;
  readKnown: (text: string) => Amount;
  /** Why what has just been measured cannot be used, if it cannot. */
  findProblem?: () => string | null;
  calibrate: (average: number, known: number) => CalibrationOutcome;
  children?: ReactNode;
};

function Readings({ meter, display, average }: MeterProps & Measured): ReactNode {
  const { mark } = useNumbers();
  const now = useStore(meter.live, ({ latest }) => formatLevel(display, latest, mark));
  const stats = [
    { label: 'Raw reading', value: now },
    { label: 'Measured', value: formatLevel(display, average, mark) },
  ];
  return <Stats stats={stats} />;
}

function Measuring({
  meter,
  onDone,
}: Pick<Props, 'meter'> & { onDone: (average: number | null) => void }): ReactNode {
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    meter.reset();
    return meter.live.subscribe(({ seconds, average }) =>
      seconds < MEASURE_SECONDS ? setFraction(seconds / MEASURE_SECONDS) : onDone(average),
    );
  }, [meter, onDone]);
  return <ProgressBar label="Measuring" fraction={fraction} />;
}

/** Averages a few seconds of a meter's raw reading, and matches that to what a trusted meter showed. */
export function MeterCalibration(props: Props): ReactNode {
  const { meter, display, storedAs, firstStep, warning, readKnown, findProblem, calibrate, children } = props;
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [{ average, problem }, setMeasured] = useState<Measured>({ average: null });
  const [typed, setTyped] = useState('');
  const known = readKnown(typed);
  const outcome = average !== null && known.kind === 'value' ? calibrate(average, known.value) : null;

  const finish = useLatest((found: number | null) => {
    setMeasured({ average: found, problem: findProblem?.() });
    setIsMeasuring(false);
  });

  return (
    <GuidedCalibration
      storedAs={storedAs}
      steps={[`${firstStep} Tap Measure.`, 'Type what that meter showed, then save.']}
      currentStep={average === null || problem ? 0 : 1}
      outcome={problem ? { kind: 'refused', message: problem } : outcome}
    >
      <Readings meter={meter} display={display} average={average} />
      {warning && <Verdict isWarning {...warning} />}
      <Button
        label={isMeasuring ? 'Cancel' : 'Measure'}
        fill={isMeasuring || average !== null ? 'soft' : 'solid'}
        onPress={() => {
          setMeasured({ average: null });
          setIsMeasuring(!isMeasuring);
        }}
      />
      {isMeasuring && <Measuring meter={meter} onDone={finish} />}
      <NumberField
        label="Known level"
        suffix={display.unit}
        value={typed}
        amount={known}
        onChangeText={setTyped}
      />
      {children}
    </GuidedCalibration>
  );
}
