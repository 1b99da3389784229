import { add, distance, magnitude, scale, towards, ZERO_VECTOR, type Vector } from '@/lib/vector';

import { afterTurn, toPhone, toWorld, type Axes } from './axes';
import type { Frame } from './frames';
import { NOISE } from './noise';

const UNTURNED: Axes = { east: { x: 1, y: 0, z: 0 }, north: { x: 0, y: 1, z: 0 }, up: { x: 0, y: 0, z: 1 } };

/** A run of frames summed into one turn, one force and one field, so that the filter need not run for each. */
export class Stretch {
  seconds = 0;
  /** In radians, whichever way. */
  turned = 0;
  turnVariance = 0;
  speedVariance = 0;
  /** The phone's axes at the start, as it sees them now. The means are kept in that frame. */
  private start = UNTURNED;
  private meanForce = ZERO_VECTOR;
  private meanField = ZERO_VECTOR;

  extend(from: Frame, to: Frame): void {
    const dt = to.t - from.t;
    const turn = scale(add(from.rate, to.rate), dt / 2);
    const angle = magnitude(turn);
    this.seconds += dt;
    this.turned += angle;
    this.start = afterTurn(this.start, turn);
    this.meanForce = towards(this.meanForce, toWorld(this.start, to.force), dt / this.seconds);
    this.meanField = towards(this.meanField, toWorld(this.start, to.field), dt / this.seconds);

    const unseen = NOISE.betweenSamples * dt * dt;
    this.turnVariance +=
      NOISE.gyro ** 2 * dt + NOISE.gyroScale ** 2 * angle + (unseen * distance(from.rate, to.rate)) ** 2;
    this.speedVariance += (unseen * distance(from.force, to.force)) ** 2;
  }

  /** Where axes from the start of the stretch have got to. */
  carry({ east, north, up }: Axes, bias: Vector): Axes {
    const { start } = this;
    const carried = { east: toPhone(start, east), north: toPhone(start, north), up: toPhone(start, up) };
    return afterTurn(carried, scale(bias, -this.seconds));
  }

  force(): Vector {
    return toPhone(this.start, this.meanForce);
  }

  field(): Vector {
    return toPhone(this.start, this.meanField);
  }
}
