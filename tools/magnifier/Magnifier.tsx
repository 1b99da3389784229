import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FreezeRow, TorchSwitch } from '@/components/camera/CameraButtons';
import { ZoomSlider } from '@/components/camera/CameraSliders';
import { Hint } from '@/components/camera/Hint';
import { PinchToZoom } from '@/components/camera/PinchToZoom';
import { useCamera } from '@/components/camera/useCamera';
import { useMagnification } from '@/components/camera/useMagnification';
import { useTorchSwitch } from '@/components/camera/useTorchSwitch';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { PageBody } from '@/components/ui/Page';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { usePush } from '@/hooks/usePush';
import { useSaveButton } from '@/hooks/useSaveButton';
import { useSaveReading } from '@/hooks/useSaveReading';
import type { Picture } from '@/lib/device/pictures';
import { offerPicture } from '@/lib/pictures/handover';
import { detailsFrom, type Reading } from '@/lib/records/entry';

// It starts zoomed in, or people move closer than the lens can focus.
const STARTING_ZOOM = 1 / 3;

export function Magnifier(): ReactNode {
  const { tw } = useLook();
  const { newId } = useDevice();
  const push = usePush();
  const camera = useCamera();
  const save = useSaveReading('magnifier');
  const [torch, setTorch] = useTorchSwitch();
  const [zoom, onZoom] = useState(STARTING_ZOOM);
  const magnification = useMagnification(camera, zoom);
  const zooming = { camera, zoom, onZoom };
  const { frozen } = camera;

  const readingOf = ({ uri }: Picture): Reading => ({
    headline: 'Close-up',
    pictureUri: uri,
    details: detailsFrom({ Zoom: magnification }),
  });
  useSaveButton(() => (frozen ? readingOf(frozen) : 'Freeze the picture first, then save it'));

  function readText(picture: Picture): void {
    const token = newId();
    offerPicture(token, picture);
    push({ pathname: '/tools/[id]', params: { id: 'text-reader', picture: token } });
  }

  const quiet = { fill: 'outline', size: 'small', style: tw('grow') } as const;
  return (
    <PageBody>
      <Viewfinder camera={camera} zoom={zoom} torch={torch} zoomsFrozen>
        <PinchToZoom {...zooming} />
        <Hint>{frozen ? 'Frozen' : 'Blurred? Hold it further away'}</Hint>
      </Viewfinder>
      {frozen ? (
        <View style={tw('flex-row flex-wrap gap-2')}>
          <Button {...quiet} label="Read text" icon="scan-outline" onPress={() => readText(frozen)} />
          <Button
            {...quiet}
            label="Save picture"
            icon="save-outline"
            onPress={() => void save(readingOf(frozen))}
          />
        </View>
      ) : (
        <ZoomSlider {...zooming} />
      )}
      <FreezeRow camera={camera}>
        <TorchSwitch isOn={torch} onChange={setTorch} />
      </FreezeRow>
    </PageBody>
  );
}
