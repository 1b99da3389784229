/**
 * The mitre saw setting for two pieces that meet at an inside corner angle, in degrees. A saw's scale
 * reads 0° for a square cut, so the setting is not half the corner, except at 90°.
 */
export const mitreSetting = (cornerDeg: number): number => 90 - cornerDeg / 2;
