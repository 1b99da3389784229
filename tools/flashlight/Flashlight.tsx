import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { PageBody } from '@/components/ui/Page';
import { Placard } from '@/components/ui/Placard';
import { Segments } from '@/components/ui/Segments';
import { Stage } from '@/components/ui/Stage';
import { PERMISSION_TEXT } from '@/constants/hardware';
import { useLook } from '@/context/look';

import { Adjustments } from './Adjustments';
import { NightScene } from './NightScene';
import { PowerButton } from './PowerButton';
import { ScreenLight } from './ScreenLight';
import { MODES, useFlashlight } from './useFlashlight';

const MODE_OPTIONS = MODES.map((mode) => ({ value: mode, label: mode }));
const WHY_CAMERA = 'On this phone the torch is part of the camera. No picture is taken.';
const SMALLEST_SCENE = 120;

export function Flashlight(): ReactNode {
  const { tw } = useLook();
  const control = useFlashlight();
  const { lamp, Host, access, warning } = control;
  const hasFailed = useStore(lamp, (state) => state.hasFailed);
  const isUnasked = access === 'unasked';
  const isDenied = access === 'denied';

  return (
    <PageBody>
      {Host && <Host onReady={() => lamp.setReady(true)} onFault={lamp.fail} />}
      {isUnasked && <Notice title="Turning on will ask for the camera">{WHY_CAMERA}</Notice>}
      {isDenied ? (
        <Placard
          icon="lock-closed-outline"
          title={PERMISSION_TEXT.camera.title}
          hint={`${WHY_CAMERA} The screen lights below work without it.`}
          action={{ label: 'Open settings', onPress: control.openSettings }}
        />
      ) : (
        <>
          {hasFailed && (
            <Notice kind="danger" title="The torch did not respond">
              Another app may have the camera, or the phone may be too hot. Turn it on to try again.
            </Notice>
          )}
          {/* On a small phone the picture gives way to a notice, so that the button never moves. */}
          <Stage minHeight={hasFailed || isUnasked ? 0 : SMALLEST_SCENE + 1}>
            {(size) => size.height >= SMALLEST_SCENE && <NightScene {...size} control={control} />}
          </Stage>
          <Adjustments control={control} />
          <Segments label="Mode" options={MODE_OPTIONS} {...control.mode} />
        </>
      )}
      <View style={tw('min-h-24 flex-row items-center justify-center')}>
        <ScreenLight colour="White" />
        {!isDenied && <PowerButton isOn={control.isOn} onPress={control.toggle} />}
        <ScreenLight colour="Red" />
      </View>
      {warning && (
        <Confirm
          title="Flashing light warning"
          message="A strobe can cause seizures in people with photosensitive epilepsy, even if they have never had one. Warn anyone nearby, point it away from faces and traffic, and stop if anyone feels unwell."
          action="Start strobe"
          {...warning}
        />
      )}
    </PageBody>
  );
}
