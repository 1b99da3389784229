import { useState, type ReactNode } from 'react';
import * as v from 'valibot';

import { ShutterRow, SideSwitch, TorchSwitch } from '@/components/camera/CameraButtons';
import { Hint } from '@/components/camera/Hint';
import { useCamera } from '@/components/camera/useCamera';
import { useMagnification } from '@/components/camera/useMagnification';
import { useTorchSwitch } from '@/components/camera/useTorchSwitch';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { ZoomOverlay } from '@/components/camera/ZoomOverlay';
import { PageBody } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useChoices } from '@/hooks/useChoices';
import { useNumbers } from '@/hooks/useNumbers';
import { defineChoices } from '@/lib/records/choices';
import { detailsFrom } from '@/lib/records/entry';

import { ExposureSlider } from './ExposureSlider';
import { Grid, LastSnapshot, SecondsLeft } from './Overlays';
import { Unsaved } from './Unsaved';
import { useShutter } from './useShutter';

const DELAYS = [0, 3, 10] as const;
const DELAY_OPTIONS = DELAYS.map((value) => ({ value, label: value === 0 ? 'No delay' : `${value} s` }));

const CHOICES = defineChoices(
  'inspection-camera',
  v.object({ hasGrid: v.boolean(), delaySec: v.picklist(DELAYS) }),
  { hasGrid: false, delaySec: 0 },
);

export function InspectionCamera(): ReactNode {
  const { fixed } = useNumbers();
  const camera = useCamera();
  const [{ hasGrid, delaySec }, choose] = useChoices(CHOICES);
  const [torch, setTorch] = useTorchSwitch();
  const [zoom, setZoom] = useState(0);
  const [exposure, setExposure] = useState(0);

  const { exposureRange } = camera.limits;
  const magnification = useMagnification(camera, zoom);
  const bias = `${exposure > 0 ? '+' : ''}${fixed(exposure, 1)} EV`;
  const settings = { Zoom: magnification, Exposure: exposure !== 0 && bias, Torch: torch && 'On' };
  const shutter = useShutter(camera, delaySec, detailsFrom(settings));
  const isCounting = shutter.secondsLeft !== null;

  return (
    <PageBody>
      <Viewfinder camera={camera} zoom={zoom} torch={torch} exposure={exposure} zoomsFrozen>
        {camera.frozen ? (
          <Hint>Not saved. Make room, then try again</Hint>
        ) : (
          <>
            {hasGrid && <Grid />}
            <ZoomOverlay camera={camera} zoom={zoom} onZoom={setZoom} />
            {shutter.secondsLeft !== null && <SecondsLeft>{shutter.secondsLeft}</SecondsLeft>}
            <LastSnapshot />
          </>
        )}
      </Viewfinder>
      {camera.frozen ? (
        <Unsaved onSave={shutter.saveAgain} onDiscard={camera.unfreeze} />
      ) : (
        <>
          {exposureRange && (
            <ExposureSlider range={exposureRange} exposure={exposure} text={bias} onChange={setExposure} />
          )}
          <Segments
            label="Delay"
            options={DELAY_OPTIONS}
            value={delaySec}
            onChange={(seconds) => {
              shutter.cancel();
              choose({ delaySec: seconds });
            }}
          />
          <ShutterRow
            {...(isCounting
              ? { label: 'Cancel', icon: 'close', fill: 'soft', onPress: shutter.cancel }
              : {
                  label: 'Snapshot',
                  icon: delaySec > 0 ? 'timer-outline' : 'camera-outline',
                  disabled: !camera.canCapture,
                  onPress: shutter.press,
                })}
          >
            <TorchSwitch isOn={torch} onChange={setTorch} />
            <SideSwitch
              label="Grid"
              icon={hasGrid ? 'grid' : 'grid-outline'}
              isOn={hasGrid}
              onChange={(isOn) => choose({ hasGrid: isOn })}
            />
          </ShutterRow>
        </>
      )}
    </PageBody>
  );
}
