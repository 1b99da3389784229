import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { COLUMN } from '@/components/ui/column';
import { Confirm } from '@/components/ui/Confirm';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/Notice';
import { PageBody } from '@/components/ui/Page';
import type { ToolId } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useToaster } from '@/context/toast';
import { useCalibration } from '@/hooks/useCalibration';
import type { CalibrationOutcome } from '@/lib/records/calibration';

import { Steps } from './Steps';

type Props = {
  /** The tool whose calibration record this changes. */
  storedAs: ToolId;
  /** A choice of method, above the steps. */
  methods?: ReactNode;
  steps: readonly string[];
  currentStep: number;
  /** Null until something has been measured. */
  outcome: CalibrationOutcome | null;
  /** The children place the `Outcome` themselves, where the usual place would hide their work. */
  placesOutcome?: boolean;
  children: ReactNode;
};

export function Outcome({ outcome }: { outcome: CalibrationOutcome }): ReactNode {
  return (
    <Notice kind={outcome.kind === 'found' ? 'good' : 'warning'} maxFontSizeMultiplier={1.4}>
      {outcome.message}
    </Notice>
  );
}

/** The frame of every calibration: steps, the tool's own controls, what was found, then Reset and Save. */
export function GuidedCalibration({
  storedAs,
  methods,
  steps,
  currentStep,
  outcome,
  placesOutcome,
  children,
}: Props): ReactNode {
  const { tw } = useLook();
  const toaster = useToaster();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isCalibrated, save, reset } = useCalibration(storedAs);
  const [isAsking, setIsAsking] = useState(false);
  const found = outcome?.kind === 'found' ? outcome : null;

  function finish(storing: Promise<boolean>, message: string): void {
    goBack(`/tools/${id}`);
    void storing.then((isStored) => isStored && toaster.say(message));
  }

  return (
    <>
      <PageBody>
        {methods}
        <Steps steps={steps} current={currentStep} />
        {children}
      </PageBody>
      <View style={tw(COLUMN, 'gap-3 border-t border-outline px-4 py-3')}>
        {outcome && !placesOutcome && <Outcome outcome={outcome} />}
        <View style={tw('flex-row gap-2')}>
          <Button
            label="Reset"
            fill="outline"
            disabled={!isCalibrated}
            style={tw('flex-1')}
            onPress={() => setIsAsking(true)}
          />
          <Button
            label="Save"
            disabled={!found}
            style={tw('flex-1')}
            onPress={() => found && finish(save(found.corrections), 'Calibration saved')}
          />
        </View>
      </View>
      {isAsking && (
        <Confirm
          title="Reset this calibration?"
          message="The tool goes back to the phone’s raw readings."
          action="Reset"
          destructive
          onConfirm={() => finish(reset(), 'Calibration reset')}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
