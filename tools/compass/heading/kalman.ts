/** The errors of an estimate and their covariance, changed one term at a time since few terms are linked. */
export class Kalman {
  /** What the observations so far say is wrong. The owner applies it, then clears it. */
  readonly errors: Float64Array;
  private readonly rows: Float64Array[];
  private readonly shared: Float64Array;

  constructor(size: number) {
    this.errors = new Float64Array(size);
    this.shared = new Float64Array(size);
    this.rows = Array.from({ length: size }, () => new Float64Array(size));
  }

  variance(state: number): number {
    return this.rows[state][state];
  }

  loosen(state: number, variance: number): void {
    this.rows[state][state] += variance;
  }

  /** Models `target += factor × source`. */
  feed(target: number, source: number, factor: number): void {
    const { rows } = this;
    const size = rows.length;
    const to = rows[target];
    const from = rows[source];
    for (let i = 0; i < size; i++) to[i] += factor * from[i];
    for (let i = 0; i < size; i++) rows[i][target] += factor * rows[i][source];
  }

  /** Forgets all that was known of a state. */
  reset(state: number, variance: number): void {
    this.feed(state, state, -1);
    this.loosen(state, variance);
  }

  /** Takes in a measurement of the weighted sum of some states' errors. */
  observe(states: readonly number[], weights: readonly number[], measured: number, variance: number): void {
    const { rows, errors, shared } = this;
    const size = rows.length;
    let surprise = measured;
    let spread = variance;
    shared.fill(0);
    for (let k = 0; k < states.length; k++) {
      const row = rows[states[k]];
      for (let i = 0; i < size; i++) shared[i] += weights[k] * row[i];
      surprise -= weights[k] * errors[states[k]];
    }
    for (let k = 0; k < states.length; k++) spread += weights[k] * shared[states[k]];
    for (let i = 0; i < size; i++) {
      const gain = shared[i] / spread;
      const row = rows[i];
      errors[i] += gain * surprise;
      for (let j = 0; j <= i; j++) rows[j][i] = row[j] -= gain * shared[j];
    }
  }
}
