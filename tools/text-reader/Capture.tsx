import { useState, type ReactNode } from 'react';

import { ShutterRow, SideButton, TorchSwitch } from '@/components/camera/CameraButtons';
import { Hint } from '@/components/camera/Hint';
import { useCamera } from '@/components/camera/useCamera';
import { useTorchSwitch } from '@/components/camera/useTorchSwitch';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { ZoomOverlay } from '@/components/camera/ZoomOverlay';
import { useDevice } from '@/context/device';
import { useToaster } from '@/context/toast';
import type { Picture } from '@/lib/device/pictures';

export function Capture({ onPicture }: { onPicture: (picture: Picture) => void }): ReactNode {
  const { pickPicture } = useDevice();
  const toaster = useToaster();
  const camera = useCamera();
  const [torch, setTorch] = useTorchSwitch();
  const [zoom, setZoom] = useState(0);

  function pick(): void {
    pickPicture().then(
      (picture) => picture && onPicture(picture),
      () => toaster.warn('Could not open that photo'),
    );
  }

  return (
    <>
      <Viewfinder camera={camera} zoom={zoom} torch={torch} upright>
        <ZoomOverlay camera={camera} zoom={zoom} onZoom={setZoom} />
        <Hint>Reads Latin script. Nothing is uploaded</Hint>
      </Viewfinder>
      <ShutterRow
        label="Read text"
        icon="scan-outline"
        disabled={!camera.canCapture}
        onPress={() => void camera.capture(onPicture)}
      >
        <TorchSwitch isOn={torch} onChange={setTorch} disabled={!camera.session} />
        <SideButton label="Photos" icon="images-outline" onPress={pick} />
      </ShutterRow>
    </>
  );
}
