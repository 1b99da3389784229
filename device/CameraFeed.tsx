import type { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraFeedProps } from '@/lib/device/camera';

import { type OpenCamera, openSession } from './camera-session';
import { foreground } from './foreground';
import { load } from './libraries';
import { isIos } from './platform';
import { bestEffort } from './tasks';

const START_TIMEOUT_MS = 10_000;

function OneCamera({ facing, zoom, torch, exposure, upright, onReady, onFault }: CameraFeedProps): ReactNode {
  const { CameraView: Preview } = load.camera();
  const view = useRef<CameraView>(null);
  const opening = useRef<Promise<OpenCamera>>(null);
  const [session, setSession] = useState<OpenCamera | null>(null);

  // Android waits without a word for a camera that is busy or disabled.
  const giveUp = useEffectEvent(() => onFault(new Error('The camera did not start.')));
  useEffect(() => {
    if (session) return;
    const timeout = setTimeout(() => giveUp(), START_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [session]);

  useEffect(() => {
    if (isIos) return;
    // A paused Android app applies no change to its views, so only a direct call can put the torch out.
    return foreground.listen((isInFront) => {
      void bestEffort(() => (isInFront ? view.current?.resumePreview() : view.current?.pausePreview()));
    });
  }, []);

  function open(): void {
    if (!view.current) return;
    // Android says that it is ready again each time it gets the camera back.
    if (!opening.current) opening.current = openSession(view.current);
    opening.current.then(
      (opened) => {
        if (!view.current) return;
        setSession(opened);
        onReady(opened);
      },
      (error: unknown) => view.current && onFault(error),
    );
  }

  return (
    <Preview
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      // The front preview is mirrored already. This makes captures match it.
      mirror={facing === 'front'}
      // With our patch, a capture turns with gravity only when this is set.
      responsiveOrientationWhenOrientationLocked={upright}
      zoom={session?.nativeZoom(zoom) ?? 0}
      // iOS can lose a torch setting that is made before the camera runs.
      enableTorch={torch && session !== null}
      // Our patch adds this property. Without the patch it is ignored.
      {...{ exposure }}
      animateShutter={false}
      onCameraReady={open}
      onMountError={({ message }) => onFault(new Error(message))}
    />
  );
}

/** iOS reports ready only once for each view, so each camera gets a view of its own. */
export function CameraFeed(props: CameraFeedProps): ReactNode {
  return <OneCamera key={props.facing} {...props} />;
}
