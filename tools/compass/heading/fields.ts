import { isWithin, type FieldRange } from '@/lib/earth-field';
import { distance, magnitude, towards, type Vector } from '@/lib/vector';

/** Indoors the Earth's field varies by about a tenth, so two that differ by twice that are not the same. */
const SAME_WITHIN = 0.2;
/** A new field overtakes a long-known one after 0.7 of this: longer than it takes to walk past a car. */
const MEMORY_S = 15;
/** A field too strong or weak to be the Earth's still beats a gyroscope that has coasted for long. */
const UNNATURAL_WEIGHT = 0.05;
const MOST_REMEMBERED = 4;

type Known = { field: Vector; seconds: number };

/** The fields met lately, in the world's frame. The one seen for longest is taken to be the Earth's. */
export class FieldMemory {
  private readonly natural: FieldRange;
  private known: Known[];
  trusted: Known;

  constructor(field: Vector, natural: FieldRange) {
    this.natural = natural;
    this.trusted = { field, seconds: 0 };
    this.known = [this.trusted];
  }

  /** `blur` is how far a fast turn may have smeared the field, in radians. */
  meet(field: Vector, seconds: number, blur: number): 'trusted' | 'stray' | 'newly-trusted' {
    const matches = (other: Known): boolean =>
      distance(field, other.field) < (SAME_WITHIN + blur) * magnitude(other.field);
    let met = this.known.find(matches);
    if (!met) {
      met = { field, seconds: 0 };
      this.known = [...this.known.slice(0, MOST_REMEMBERED - 1), met];
    }
    for (const other of this.known) other.seconds *= 1 - seconds / MEMORY_S;
    const weight = seconds * (isWithin(this.natural, magnitude(field)) ? 1 : UNNATURAL_WEIGHT);
    met.seconds += weight;
    met.field = towards(met.field, field, weight / met.seconds);
    if (met === this.trusted) return 'trusted';
    this.known.sort((a, b) => b.seconds - a.seconds);
    this.trusted = this.known[0];
    return met === this.trusted ? 'newly-trusted' : 'stray';
  }

  /** Follows a correction of where north is, in radians anticlockwise. */
  turn(angle: number): void {
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    for (const known of this.known) {
      const { x, y, z } = known.field;
      known.field = { x: x * cos - y * sin, y: x * sin + y * cos, z };
    }
  }
}
