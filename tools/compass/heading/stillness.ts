import { alphaAfter } from '@/lib/smoothing';
import { distance, towards } from '@/lib/vector';

import type { Frame } from './frames';

/** Above the sensors' smoothed noise and below a walker's sway: in g, rad/s and µT. */
const STILL_WITHIN = { force: 0.03, rate: 0.03, field: 2.5 };

const blend = (from: Frame, to: Frame, share: number): Frame => ({
  t: to.t,
  force: towards(from.force, to.force, share),
  rate: towards(from.rate, to.rate, share),
  field: towards(from.field, to.field, share),
});

/** How long no sensor has changed. A steady gyroscope counts whatever it reads, as that may be its bias. */
export class Stillness {
  seconds = 0;
  /** Over the still spell, or its last second or so. */
  mean: Frame;
  private smoothed: Frame;

  constructor(first: Frame) {
    this.mean = this.smoothed = first;
  }

  step(frame: Frame, dt: number): void {
    const now = (this.smoothed = blend(this.smoothed, frame, alphaAfter(dt)));
    const isStill =
      distance(now.rate, this.mean.rate) < STILL_WITHIN.rate &&
      distance(now.force, this.mean.force) < STILL_WITHIN.force &&
      distance(now.field, this.mean.field) < STILL_WITHIN.field;
    this.seconds = isStill ? this.seconds + dt : 0;
    this.mean = isStill ? blend(this.mean, now, dt / Math.min(1, this.seconds + dt)) : now;
  }
}
