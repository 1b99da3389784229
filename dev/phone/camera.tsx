import { useEffect, type ComponentType, type ReactNode } from 'react';

import type { CameraFeed, CameraFeedProps, CameraSession, Exposure } from '@/lib/device/camera';

import { assertWorking, faultOf } from './hardware';
import type { Photo, SimulatedImageStore } from './images';
import type { PhoneSetup } from './setup';
import type { PhoneState, PhoneStore } from './state';
import type { RecordingTorch } from './torch';
import { useHeldCamera } from './useHeldCamera';

export const MAX_ZOOM = 8;

/** Draws what the camera sees. Without one, the feed is empty and its pictures are blank. */
export type Lens = {
  View: ComponentType<{ store: PhoneStore }>;
  photograph: (state: PhoneState) => Promise<Photo>;
};

type CameraParts = { torch: RecordingTorch; images: SimulatedImageStore; lens?: Lens };

/** From the incident-light equation, lux = 250·N² / (t·ISO). */
function autoExpose(lux: number): Exposure {
  const fNumber = 1.8;
  const iso = lux < 200 ? 800 : 100;
  return { fNumber, iso, seconds: (250 * fNumber ** 2) / (Math.max(lux, 0.1) * iso) };
}

export function createCameraFeed(store: PhoneStore, setup: PhoneSetup, parts: CameraParts): CameraFeed {
  const { torch, images, lens } = parts;

  const whileRunning = (): PhoneState => {
    assertWorking(store, 'camera');
    if (!store.getState().camera) throw new Error('The camera has been closed');
    return store.getState();
  };

  const session: CameraSession = {
    maxZoom: setup.basicCamera ? null : MAX_ZOOM,
    exposureRange: setup.basicCamera ? null : { min: -2, max: 2 },
    async capture() {
      const state = whileRunning();
      return images.addTemporary(await lens?.photograph(state));
    },
    meter: async () => autoExpose(whileRunning().world.lux),
  };

  return function SimulatedCamera(props: CameraFeedProps): ReactNode {
    'use no memo';
    const { facing, zoom, torch: wantsTorch, exposure, onReady, onFault } = props;

    useEffect(() => {
      store.setState({ camera: { facing, zoom, torch: wantsTorch, exposure } });
      return () => store.setState({ camera: null });
    }, [facing, zoom, wantsTorch, exposure]);

    useEffect(() => {
      if (!wantsTorch || facing === 'front' || faultOf(store.getState(), 'torch')) return;
      torch.shine(torch.maxLevel());
      return () => torch.shine(0);
    }, [facing, wantsTorch]);

    useHeldCamera(store, facing === 'front' ? 'front-camera' : 'camera', () => onReady(session), onFault);

    return lens ? <lens.View store={store} /> : null;
  };
}
