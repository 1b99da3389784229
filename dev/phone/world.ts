/** In degrees, applied in this order to a phone that lies face up and points at magnetic north. */
export type Pose = {
  /** Clockwise. */
  heading: number;
  /** Raises the top edge. */
  pitch: number;
  /** Raises the right edge. */
  roll: number;
};

/** How the phone is held and what is around it. */
export type World = Pose & {
  /** The field of a nearby magnet. */
  magnetMicroteslas: number;
  soundDb: number;
  lux: number;
  hPa: number;
  lat: number;
  lon: number;
  altitudeM: number;
  speedMps: number;
};

/** On a slightly uneven bench in Greenwich. */
export const STARTING_WORLD: World = {
  heading: 38,
  pitch: 1.2,
  roll: -2.1,
  magnetMicroteslas: 0,
  soundDb: 52,
  lux: 320,
  hPa: 1007.7,
  lat: 51.4779,
  lon: -0.0015,
  altitudeM: 46,
  speedMps: 0,
};
