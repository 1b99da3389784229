import type { ReactNode } from 'react';

import { ZoomButtons } from '@/components/picture/OverlayButtons';

import { PinchToZoom, type ZoomProps } from './PinchToZoom';
import { useMagnification } from './useMagnification';
import { tappedZoom } from './zoom';

/** Zoom by pinch or by buttons on the picture, for a tool that has no room for a slider. */
export function ZoomOverlay({ camera, zoom, onZoom }: ZoomProps): ReactNode {
  const magnification = useMagnification(camera, zoom);
  return (
    <>
      <PinchToZoom camera={camera} zoom={zoom} onZoom={onZoom} />
      <ZoomButtons zoom={zoom} text={magnification} onStep={(way) => onZoom(tappedZoom(zoom, way))} />
    </>
  );
}
