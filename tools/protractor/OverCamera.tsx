import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { FreezeRow, SideSwitch, TorchSwitch } from '@/components/camera/CameraButtons';
import { useCamera } from '@/components/camera/useCamera';
import { useTorchSwitch } from '@/components/camera/useTorchSwitch';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Handle } from '@/components/drag/Handle';
import { useMovable, type Movable } from '@/components/drag/useMovable';
import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';

import { AngleReadout } from './AngleReadout';
import { ArmHandles, Arms, Wedge } from './Arms';
import { angleOn, dragVertex, FIRST_FIGURE, vertexOf, type Figure } from './geometry';
import { Nudgers } from './Nudgers';

type OverlayProps = Size & { figure: Movable<Figure>; boardRef: Ref<Size> };

function Overlay({ figure, boardRef, width, height }: OverlayProps): ReactNode {
  const { tw } = useLook();
  const board = { width, height, reach: Math.max(width, height) / 2 };
  useImperativeHandle(boardRef, () => board);
  return (
    <>
      <Wedge figure={figure} board={board} radius={72} />
      <Arms figure={figure} board={board} length={Math.ceil(Math.hypot(width, height))} />
      <Handle
        by={figure}
        poseOf={(now) => vertexOf(now, board)}
        dragged={(from, shift) => dragVertex(from, shift, board)}
      >
        {/* A ring, so that the corner shows through it. */}
        <View
          accessible
          role="img"
          aria-label="Vertex ring"
          testID="vertex"
          style={tw('flex-1 rounded-full border border-card')}
        >
          <View style={tw('flex-1 rounded-full border-[3px] border-accent')}>
            <View style={tw('flex-1 rounded-full border border-card')} />
          </View>
        </View>
      </Handle>
      <ArmHandles figure={figure} board={board} />
    </>
  );
}

export function OverCamera(): ReactNode {
  const { tw } = useLook();
  const camera = useCamera();
  const figure = useMovable(FIRST_FIGURE);
  const board = useRef<Size>(null);
  const [torch, setTorch] = useTorchSwitch();
  const [movesVertex, setMovesVertex] = useState(false);
  const isBlank = !camera.session && !camera.frozen;
  return (
    <>
      <Viewfinder camera={camera} torch={torch}>
        <Stage>{(size) => <Overlay figure={figure} boardRef={board} {...size} />}</Stage>
      </Viewfinder>
      <AngleReadout
        figure={figure}
        mode="camera"
        isBlank={isBlank}
        pictureOf={() =>
          camera.frozen && {
            pictureUri: camera.frozen.uri,
            pictureAngle: board.current && angleOn(camera.frozen, figure.live.getState(), board.current),
          }
        }
      />
      <Nudgers figure={figure} movesVertex={movesVertex} disabled={isBlank} />
      <View style={tw('flex-row gap-2')}>
        <SideSwitch label="Vertex" icon="move-outline" isOn={movesVertex} onChange={setMovesVertex} />
        <View style={tw('flex-1')}>
          <FreezeRow camera={camera}>
            <TorchSwitch isOn={torch} onChange={setTorch} />
          </FreezeRow>
        </View>
      </View>
    </>
  );
}
