/** In µT. */
export type FieldRange = { min: number; max: number };

/** The strength of the Earth's field nearly everywhere. */
export const USUAL_FIELD: FieldRange = { min: 25, max: 65 };

/** Buildings, rocks and the sensor itself move a sound reading by about this share. */
const LEEWAY = 0.1;

/** The usual range, widened where the Earth's own field is near its edge or past it, as in South America. */
export const naturalRangeAround = (local: number): FieldRange => ({
  min: Math.min(USUAL_FIELD.min, local * (1 - LEEWAY)),
  max: Math.max(USUAL_FIELD.max, local * (1 + LEEWAY)),
});

export const isWithin = ({ min, max }: FieldRange, strength: number): boolean =>
  strength >= min && strength <= max;
