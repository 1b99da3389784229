/** In degrees, applied in this order to a phone that lies face up and points at magnetic north. */
export type Pose = {
  /** Clockwise. */
  heading: number;
  /** Raises the far side of the surface under the phone. */
  pitch: number;
  /** Raises the surface's right side. */
  roll: number;
  /** 90 stands the phone up on that surface. */
  stand: number;
  /** Anticlockwise, in the plane of the screen. */
  turn: number;
};

/** `hPa` is the standard atmosphere's pressure at that height. */
export type Place = { lat: number; lon: number; altitudeM: number; hPa: number };

/** How the phone is held and what is around it. */
export type World = Pose &
  Place & { magnetMicroteslas: number; soundDb: number; lux: number; speedMps: number };

export const GREENWICH: Place = { lat: 51.4779, lon: -0.0015, altitudeM: 46, hPa: 1007.7 };

/** On a slightly uneven bench. */
export const STARTING_WORLD: World = {
  ...GREENWICH,
  heading: 38,
  pitch: 1.2,
  roll: -2.1,
  stand: 0,
  turn: 0,
  magnetMicroteslas: 0,
  soundDb: 52,
  lux: 320,
  speedMps: 0,
};
