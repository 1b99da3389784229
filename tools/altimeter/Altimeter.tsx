import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PermissionNotice } from '@/components/location/PermissionNotice';
import { SignalNotice } from '@/components/location/SignalNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PageBody } from '@/components/ui/Page';
import { useSetting } from '@/context/records';
import { useToaster } from '@/context/toast';
import { useChoices } from '@/hooks/useChoices';
import { useLocation } from '@/hooks/useLocation';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';

import { REFERENCES, zeroAt, type Sensed } from './height';
import { HeightPanel } from './HeightPanel';
import { readingOf } from './reading';
import { SetAltitude } from './SetAltitude';
import { useAir } from './useAir';

export function Altimeter(): ReactNode {
  const toaster = useToaster();
  const { mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const [references, choose] = useChoices(REFERENCES);
  const locator = useLocation();
  const { air, hasBarometer, permission, retry } = useAir();
  const hasPressure = useStore(air, (now) => now !== null);
  const sensed = (): Sensed => ({ ...references, air: air.getState(), signal: locator.signal.getState() });
  useSaveButton(() => readingOf(sensed(), system, mark));

  function zeroHere(): void {
    const zero = zeroAt(sensed());
    if (zero) choose({ zero });
    else toaster.warn('No height to measure from yet');
  }

  function clearZero(): void {
    const { zero } = references;
    choose({ zero: null });
    // Setting it again would mean going back down.
    toaster.say('Zero cleared', { label: 'Undo', run: () => choose({ zero }) });
  }

  return (
    <PageBody>
      <HeightPanel air={air} signal={locator.signal} references={references} />
      <SignalNotice locator={locator} />
      {hasBarometer ? (
        <PermissionNotice name="motion" control={permission} />
      ) : (
        <Notice>The barometer is not supported on this device, so only GPS altitude is shown.</Notice>
      )}
      {retry && (
        <Notice kind="warning" action={{ label: 'Try again', onPress: retry }}>
          The barometer stopped answering.
        </Notice>
      )}
      {hasPressure && (
        <SetAltitude air={air} seaLevel={references.seaLevel} onSet={(seaLevel) => choose({ seaLevel })} />
      )}
      <Button
        label={references.zero ? 'Clear zero' : 'Zero here'}
        icon={references.zero ? 'close' : 'flag-outline'}
        fill={references.zero ? 'soft' : 'solid'}
        size="big"
        onPress={references.zero ? clearZero : zeroHere}
      />
    </PageBody>
  );
}
