import { wrap360 } from './angles';

const CARDINALS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

type Cardinal = (typeof CARDINALS)[number];

/** The nearest whole degree from 0 to 359, so 359.6 is 0 and never 360. */
export const wholeBearing = (degrees: number): number => wrap360(Math.round(degrees));

/** Taken from the whole degree, so that a printed number always comes with the same direction. */
export const cardinalOf = (degrees: number): Cardinal =>
  CARDINALS[Math.round(wholeBearing(degrees) / 45) % CARDINALS.length];

/** Such as "47° NE". */
export const formatBearing = (degrees: number): string => `${wholeBearing(degrees)}° ${cardinalOf(degrees)}`;
