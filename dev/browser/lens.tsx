import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Lens } from '../phone/camera';
import type { PhoneState, PhoneStore } from '../phone/state';
import { paintView } from '../scene';
import { openComputerMedia } from './media';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const FRAME_MS = 40;

let webcam: HTMLVideoElement | null = null;

async function paint(canvas: HTMLCanvasElement | null, state: PhoneState): Promise<void> {
  if (canvas) await paintView(canvas, state, webcam);
}

function View({ store }: { store: PhoneStore }): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const camera = useStore(store, (state) => state.camera);
  const picture = useStore(store, (state) => state.cameraPicture);
  const lux = useStore(store, (state) => state.world.lux);
  const usesWebcam = useStore(store, (state) => state.computerMedia === 'on');

  // Like a real camera, it shows a change in its next frame, and never holds up the app's own.
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(() => void paint(canvas.current, store.getState()), FRAME_MS));
  }, [store, camera, picture, lux, usesWebcam]);

  useEffect(() => {
    if (!usesWebcam) return;
    return openComputerMedia(store, { video: true }, (srcObject) => {
      webcam = Object.assign(document.createElement('video'), { muted: true, srcObject });
      void webcam.play();
      const timer = setInterval(() => void paint(canvas.current, store.getState()), FRAME_MS);
      return () => {
        clearInterval(timer);
        webcam = null;
      };
    });
  }, [store, usesWebcam]);

  return (
    <canvas
      ref={canvas}
      width={840}
      height={1120}
      data-testid="camera-scene"
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const lens: Lens = {
  View,
  async photograph(state) {
    const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
    await paint(canvas, state);
    const file = await fetch(canvas.toDataURL('image/jpeg', 0.9));
    return { bytes: new Uint8Array(await file.arrayBuffer()), ...PHOTO_SIZE };
  },
};
