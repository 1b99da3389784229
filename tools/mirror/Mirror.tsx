import { useState, type ReactNode } from 'react';
import * as v from 'valibot';

import { FreezeRow, SideSwitch } from '@/components/camera/CameraButtons';
import { ZoomSlider } from '@/components/camera/CameraSliders';
import { Hint } from '@/components/camera/Hint';
import { PinchToZoom } from '@/components/camera/PinchToZoom';
import { useCamera } from '@/components/camera/useCamera';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { PageBody } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { useLook } from '@/context/look';
import { useChoices } from '@/hooks/useChoices';
import { defineChoices } from '@/lib/records/choices';

const CHOICES = defineChoices('mirror', v.object({ isLit: v.boolean() }), { isLit: false });

export function Mirror(): ReactNode {
  const { tw } = useLook();
  const camera = useCamera();
  const [zoom, onZoom] = useState(0);
  const [{ isLit }, choose] = useChoices(CHOICES);
  const zooming = { camera, zoom, onZoom };
  return (
    <Tinted scheme={isLit ? 'light' : undefined}>
      <PageBody style={isLit && tw('bg-white')}>
        {/* The front camera's picture is mirrored already, and a flip here would undo that. */}
        <Viewfinder camera={camera} facing="front" zoom={zoom} zoomsFrozen style={isLit && tw('mx-5 my-14')}>
          <PinchToZoom {...zooming} />
          {camera.frozen && <Hint>Frozen</Hint>}
        </Viewfinder>
        {camera.frozen ? (
          <Text kind="small" centred style={tw('py-[13px]')}>
            This picture is not kept.
          </Text>
        ) : (
          <ZoomSlider {...zooming} />
        )}
        <FreezeRow camera={camera}>
          <SideSwitch
            label="Fill light"
            icon={isLit ? 'sunny' : 'sunny-outline'}
            isOn={isLit}
            onChange={(isOn) => choose({ isLit: isOn })}
          />
        </FreezeRow>
      </PageBody>
    </Tinted>
  );
}
