/** A float holds nearly 16 digits, and a few steps of arithmetic spoil the last two. */
const SOUND_DIGITS = 14;

/**
 * A sum without float noise: 0.1 + 0.2 is 0.3, and numbers that cancel leave 0. Only a sum whose sound
 * digits end in zeros is rounded, so a third loses nothing and three of them still make 1.
 */
export function cleanSum(one: number, other: number): number {
  // Adding zero turns -0 into 0.
  const sum = one + other + 0;
  if (Number.isSafeInteger(sum) || !Number.isFinite(sum)) return sum;
  const cancelledDigits = magnitude(Math.max(Math.abs(one), Math.abs(other))) - magnitude(sum);
  const digits = SOUND_DIGITS - Math.max(0, cancelledDigits);
  if (digits < 1) return 0;
  const sound = Number(sum.toPrecision(digits));
  return digits < 3 || sound === Number(sum.toPrecision(digits - 2)) ? sound : sum;
}

const magnitude = (value: number): number => Math.floor(Math.log10(Math.abs(value)));
