/** Finer than anybody measures, and far coarser than float error. */
const DIGITS = 11;

/** Rounds up, though never because of float error. */
export const wholeUp = (value: number): number => Math.ceil(Number(value.toPrecision(DIGITS)));

/** Rounds down, though never because of float error. */
export const wholeDown = (value: number): number => Math.floor(Number(value.toPrecision(DIGITS)));
