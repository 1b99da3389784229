/** The number that prints with this many decimals, so that what is saved is what was shown. Never −0. */
export const roundTo = (value: number, decimals: number): number => Number(value.toFixed(decimals)) + 0;
