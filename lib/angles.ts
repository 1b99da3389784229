export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Into 0 ≤ angle < 360. */
export const wrap360 = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Into −180 ≤ angle < 180: of a difference, the short way round. */
export const wrap180 = (degrees: number): number => wrap360(degrees + 180) - 180;
