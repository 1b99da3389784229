import type { FieldRange } from '@/lib/earth-field';

import { Attitude } from './attitude';
import { axesFrom, type Axes } from './axes';
import type { Frame } from './frames';
import { NOISE } from './noise';
import { Stillness } from './stillness';
import { Stretch } from './stretch';

/** The filters step about ten times a second, whatever the sensors' rate. */
const STRETCH_S = 0.095;
/** They start from the mean over one stride, in which a walker's sway cancels out. */
const FIRST_STRETCH_S = 1;
const REST_AFTER_S = 1;
/** Chance exceeds this less than once in a hundred (χ², three degrees of freedom). */
const PROVEN_GAP = 12;
/** Steep: a tenth less time in agreement with the field more than halves the proof. */
const SUPPORT_POWER = 8;

/** Runs one filter that trusts the gyroscope and one wary of bias, and follows the second once it proves a bias. */
export class Fusion {
  latest: Frame;
  private readonly natural: FieldRange;
  private readonly stillness: Stillness;
  private stretch = new Stretch();
  private filters: Attitude[] = [];
  private chosen: Attitude | null = null;
  private wasResting = false;
  private hasMoved = false;

  constructor(first: Frame, natural: FieldRange) {
    this.natural = natural;
    this.latest = first;
    this.stillness = new Stillness(first);
  }

  step(frame: Frame): void {
    this.stillness.step(frame, frame.t - this.latest.t);
    this.hasMoved ||= this.stillness.seconds === 0;
    this.stretch.extend(this.latest, frame);
    this.latest = frame;
    if (this.stretch.seconds < (this.chosen ? STRETCH_S : FIRST_STRETCH_S)) return;
    if (this.chosen) this.advance();
    else this.begin();
    this.stretch = new Stretch();
  }

  /** Null while the plain reading is better, as it is for a still phone whose bias is not yet known. */
  axes(): Axes | null {
    const { chosen, stretch } = this;
    if (chosen) return stretch.carry(chosen.axes, chosen.bias);
    return this.hasMoved ? axesFrom(stretch.force(), stretch.field()) : null;
  }

  private begin(): void {
    const axes = this.axes() ?? axesFrom(this.stillness.mean.force, this.stillness.mean.field);
    if (!axes) return;
    this.filters = NOISE.biases.map(
      (spread) => new Attitude(axes, this.stretch.field(), spread, this.natural),
    );
    this.chosen = this.filters[0];
  }

  private advance(): void {
    const { seconds, mean } = this.stillness;
    const isResting = seconds >= REST_AFTER_S || !this.hasMoved;
    for (const filter of this.filters) {
      filter.advance(this.stretch, isResting && this.wasResting);
      if (isResting && !this.wasResting) filter.settle(mean);
    }
    this.wasResting = isResting;
    const [trusting, wary] = this.filters;
    // A filter that has mistaken a bent field for bias soon loses sight of the Earth's.
    const support = Math.min(1, wary.fields.trusted.seconds / trusting.fields.trusted.seconds);
    this.chosen = wary.biasGap(trusting) * support ** SUPPORT_POWER > PROVEN_GAP ? wary : trusting;
  }
}
