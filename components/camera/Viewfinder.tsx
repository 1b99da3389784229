import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { PermissionGate } from '@/components/tool/PermissionGate';
import { Placard } from '@/components/ui/Placard';
import { Tinted } from '@/components/ui/Tinted';
import { HARDWARE_NAMES } from '@/constants/hardware';
import { useDevice, useHardware } from '@/context/device';
import { useLook } from '@/context/look';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { CameraFeedProps } from '@/lib/device/camera';

import { Still } from './Still';
import type { Camera } from './useCamera';
import { useCameraTurn } from './useCameraTurn';

type FeedProps = Partial<Pick<CameraFeedProps, 'facing' | 'zoom' | 'torch' | 'exposure' | 'upright'>> & {
  camera: Camera;
};

type Props = FeedProps & {
  /** Lets the user zoom and pan the frozen picture. Overlays do not move with it. */
  zoomsFrozen?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture, live or frozen, in the dark scheme. */
  children?: ReactNode;
};

function Feed({
  camera: { session, setSession },
  facing = 'back',
  zoom = 0,
  torch = false,
  exposure = 0,
  upright,
  onFault,
}: FeedProps & { onFault: () => void }): ReactNode {
  const { tw, colours } = useLook();
  const { CameraFeed } = useDevice();
  useEffect(() => () => setSession(null), [setSession]);
  return (
    <View style={tw('flex-1 justify-center')}>
      <CameraFeed {...{ facing, zoom, torch, exposure, upright, onFault }} onReady={setSession} />
      {!session && <ActivityIndicator aria-label="Starting the camera" color={colours.white} />}
    </View>
  );
}

function Scene({ children, zoomsFrozen, ...feed }: Omit<Props, 'style'>): ReactNode {
  const { tw } = useLook();
  const hasTurn = useCameraTurn();
  const [hasFailed, setHasFailed] = useState(false);
  const [drawnUri, setDrawnUri] = useState<string | null>(null);
  // The user may have left to close whichever app had the camera.
  useWhileActive(useCallback(() => () => setHasFailed(false), []));

  const { frozen } = feed.camera;
  if (hasFailed && !frozen) {
    return (
      <Placard
        icon="videocam-off-outline"
        title="The camera did not start"
        hint="Another app may be using it. Close that app, then try again."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  // The camera runs on until the frozen picture is drawn, so that no black shows between them.
  const isCovered = frozen !== null && frozen.uri === drawnUri;
  return (
    <Tinted scheme="dark">
      <View style={tw('absolute inset-0 bg-black')}>
        {hasTurn && !isCovered && <Feed {...feed} onFault={() => setHasFailed(true)} />}
        {frozen && <Still uri={frozen.uri} zoomable={zoomsFrozen} onDrawn={() => setDrawnUri(frozen.uri)} />}
        <View style={tw('pointer-events-box-none absolute inset-0')}>{children}</View>
      </View>
    </Tinted>
  );
}

/** The camera's picture, or why there is none. It takes all the room that is left unless `style` sizes it. */
export function Viewfinder({ style, ...scene }: Props): ReactNode {
  const { tw } = useLook();
  const needed = scene.facing === 'front' ? 'front-camera' : 'camera';
  const isFitted = useHardware().has(needed);
  return (
    <View
      testID="viewfinder"
      style={[tw('min-h-60 grow overflow-hidden rounded-3xl border border-outline bg-card'), style]}
    >
      {isFitted ? (
        <PermissionGate permission="camera">
          <Scene {...scene} />
        </PermissionGate>
      ) : (
        <Placard
          icon="videocam-off-outline"
          title="No camera"
          hint={`This device has no ${HARDWARE_NAMES[needed]}.`}
        />
      )}
    </View>
  );
}
