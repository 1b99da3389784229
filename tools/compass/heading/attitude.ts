import { isWithin, type FieldRange } from '@/lib/earth-field';
import { add, magnitude, scale, subtract, ZERO_VECTOR, type Vector } from '@/lib/vector';

import { afterTurn, axesFrom, toPhone, toWorld, type Axes } from './axes';
import { FieldMemory } from './fields';
import type { Frame } from './frames';
import { Kalman } from './kalman';
import { NOISE } from './noise';
import type { Stretch } from './stretch';

// The errors that are tracked: turns about the world's axes, the gyroscope's bias, and level speed in g·s.
const [ABOUT_EAST, ABOUT_NORTH, ABOUT_UP, BIAS_X, BIAS_Y, BIAS_Z, EASTWARD, NORTHWARD] = [
  0, 1, 2, 3, 4, 5, 6, 7,
];
const STATE_COUNT = 8;

/**
 * An error-state Kalman filter. The gyroscope turns it. Tilt is put right by the fact that a hand gathers no
 * speed however it is swung, and north by the magnetometer, whenever that reads the Earth's field.
 */
export class Attitude {
  axes: Axes;
  bias = ZERO_VECTOR;
  fields: FieldMemory;
  private readonly natural: FieldRange;
  private readonly kalman = new Kalman(STATE_COUNT);
  private speed = { east: 0, north: 0 };

  constructor(axes: Axes, field: Vector, biasSpread: number, natural: FieldRange) {
    this.axes = axes;
    this.natural = natural;
    this.fields = new FieldMemory(ZERO_VECTOR, natural);
    this.restart(axes, field);
    this.loosenBias(biasSpread ** 2);
  }

  /** Starts again from a resting phone's plain reading, and doubts the bias as far as the gyroscope disagrees. */
  settle({ force, field, rate }: Frame): void {
    const isNatural = (seen: Vector): boolean => isWithin(this.natural, magnitude(seen));
    const followsField = isNatural(field) || !isNatural(this.fields.trusted.field);
    const axes = axesFrom(force, followsField ? field : this.axes.north) ?? this.axes;
    if (followsField) this.restart(axes, field);
    else this.level(axes);
    this.loosenBias(magnitude(subtract(rate, this.bias)) ** 2);
  }

  advance(stretch: Stretch, isResting: boolean): void {
    const { seconds } = stretch;
    this.axes = stretch.carry(this.axes, this.bias);
    const midway = afterTurn(this.axes, scale(this.bias, seconds / 2));
    this.spreadErrors(stretch);
    this.observeForce(toWorld(midway, stretch.force()), seconds, isResting);
    this.observeField(toWorld(midway, stretch.field()), stretch, isResting);
    this.correct();
  }

  /** How far its bias is from another's, in squared standard deviations. */
  biasGap(other: Attitude): number {
    const { x, y, z } = subtract(this.bias, other.bias);
    const spread = (state: number): number => this.kalman.variance(state) + other.kalman.variance(state);
    return (x * x) / spread(BIAS_X) + (y * y) / spread(BIAS_Y) + (z * z) / spread(BIAS_Z);
  }

  private level(axes: Axes): void {
    this.axes = axes;
    this.speed = { east: 0, north: 0 };
    for (const state of [ABOUT_EAST, ABOUT_NORTH]) this.kalman.reset(state, NOISE.firstTilt ** 2);
    for (const state of [EASTWARD, NORTHWARD]) this.kalman.reset(state, NOISE.firstSpeed ** 2);
  }

  private restart(axes: Axes, field: Vector): void {
    this.level(axes);
    this.fields = new FieldMemory(toWorld(axes, field), this.natural);
    this.forgetNorth();
  }

  private forgetNorth(): void {
    this.kalman.reset(ABOUT_UP, Math.PI ** 2);
  }

  private loosenBias(variance: number): void {
    for (let state = BIAS_X; state <= BIAS_Z; state++) this.kalman.loosen(state, variance);
  }

  private spreadErrors({ seconds, turnVariance, speedVariance }: Stretch): void {
    const { kalman, axes } = this;
    [axes.east, axes.north, axes.up].forEach(({ x, y, z }, about) => {
      kalman.feed(about, BIAS_X, -x * seconds);
      kalman.feed(about, BIAS_Y, -y * seconds);
      kalman.feed(about, BIAS_Z, -z * seconds);
      kalman.loosen(about, turnVariance);
    });
    kalman.feed(EASTWARD, ABOUT_NORTH, seconds);
    kalman.feed(NORTHWARD, ABOUT_EAST, -seconds);
    kalman.loosen(EASTWARD, speedVariance);
    kalman.loosen(NORTHWARD, speedVariance);
    this.loosenBias(NOISE.biasWander ** 2 * seconds);
  }

  private observeForce(force: Vector, seconds: number, isResting: boolean): void {
    const { kalman, speed } = this;
    speed.east += force.x * seconds;
    speed.north += force.y * seconds;
    const variance = (isResting ? NOISE.restingSpeed : NOISE.handSpeed) ** 2 / seconds;
    kalman.observe([EASTWARD], [1], -speed.east, variance);
    kalman.observe([NORTHWARD], [1], -speed.north, variance);
  }

  private observeField(field: Vector, { seconds, turned }: Stretch, isResting: boolean): void {
    const blur = (NOISE.fieldDelay * turned) / seconds;
    const verdict = this.fields.meet(field, seconds, blur);
    if (verdict === 'stray') return;
    if (verdict === 'newly-trusted') this.forgetNorth();
    const fromMoving = NOISE.fieldBend ** 2 / seconds + blur ** 2;
    const variance = NOISE.fieldDirection ** 2 + (isResting ? 0 : fromMoving);
    // The field dips, so a tilt about north also swings its level part.
    const dip = -field.z / Math.max(1, Math.hypot(field.x, field.y));
    this.kalman.observe([ABOUT_UP, ABOUT_NORTH], [1, dip], Math.atan2(field.x, field.y), variance);
  }

  private correct(): void {
    const { errors } = this.kalman;
    const vectorAt = (first: number): Vector => ({
      x: errors[first],
      y: errors[first + 1],
      z: errors[first + 2],
    });
    const axes = afterTurn(this.axes, toPhone(this.axes, vectorAt(ABOUT_EAST)));
    // Squaring the axes up again keeps rounding from building up.
    this.axes = axesFrom(axes.up, axes.north) ?? axes;
    this.fields.turn(errors[ABOUT_UP]);
    this.bias = add(this.bias, vectorAt(BIAS_X));
    this.speed.east += errors[EASTWARD];
    this.speed.north += errors[NORTHWARD];
    errors.fill(0);
  }
}
