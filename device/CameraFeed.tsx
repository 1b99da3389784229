import type { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraFeedProps, CameraSession } from '@/lib/device/camera';

import { nativeZoom, openSession } from './camera-session';
import { foreground } from './foreground';
import { load } from './libraries';
import { isIos } from './platform';
import { bestEffort } from './tasks';

function OneCamera({ facing, zoom, torch, exposure, onReady, onFault }: CameraFeedProps): ReactNode {
  const { CameraView: Preview } = load.camera();
  const view = useRef<CameraView>(null);
  const opening = useRef<Promise<CameraSession>>(null);
  const [session, setSession] = useState<CameraSession | null>(null);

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
      zoom={nativeZoom(zoom, session?.maxZoom ?? null)}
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
