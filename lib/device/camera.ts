import type { ComponentType } from 'react';

import type { Picture } from './pictures';

/** What auto-exposure chose for one frame. */
export type Exposure = { fNumber: number; seconds: number; iso: number };

/** A running camera. Captures wait their turn, and reject rather than hang. */
export type CameraSession = {
  /** The largest magnification, or null where the phone does not say. */
  maxZoom: number | null;
  /** In EV, or null where exposure cannot be set. */
  exposureRange: { min: number; max: number } | null;
  /** As the preview shows it, so mirrored for the front camera. */
  capture: () => Promise<Picture>;
  /** Null if the phone reports no exposure. Leaves no file behind. */
  meter: () => Promise<Exposure | null>;
};

export type CameraFeedProps = {
  facing: 'back' | 'front';
  /** From 0 to 1. The magnification is `maxZoom ** zoom`. */
  zoom: number;
  torch: boolean;
  /** Bias in EV. */
  exposure: number;
  /** Turns captures the way that the phone is held, instead of as the preview shows them. */
  upright?: boolean;
  onReady: (session: CameraSession) => void;
  onFault: (error: unknown) => void;
};

/** Fills its parent, and holds the camera for as long as it is mounted. Mount one at a time. */
export type CameraFeed = ComponentType<CameraFeedProps>;
