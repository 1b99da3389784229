/** The standard deviations that the filter assumes. Angles are in radians and speeds in g·s. */
export const NOISE = {
  /** The first tilt and speed are those of a hand that may already be swinging. */
  firstTilt: 0.1,
  firstSpeed: 0.3,
  /** How far a hand's speed strays from its mean over a second, about 0.3 m/s, and a resting phone's. */
  handSpeed: 0.03,
  restingSpeed: 0.0005,
  /** The gyroscope's drift over a second, and over a radian of turning. */
  gyro: 0.01,
  gyroScale: 0.02,
  /** In rad/s: a gyroscope that the phone has corrected, and one that it has not. */
  biases: [0.002, 0.1],
  biasWander: 1e-4,
  /** What happens unseen between two samples, which grows with their difference and the gap squared. */
  betweenSamples: 3,
  /** The magnetometer's own noise, about 1°. */
  fieldDirection: 0.02,
  /** How far buildings bend the field over a second's walk. */
  fieldBend: 0.15,
  /** In seconds: how far the magnetometer may lag the gyroscope. */
  fieldDelay: 0.04,
} as const;
