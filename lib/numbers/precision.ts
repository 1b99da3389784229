/** A float holds nearly 16 digits, and a few steps of arithmetic spoil the last two. */
const SOUND_DIGITS = 14;

/** 11.999999999999998 becomes 12, and -0 becomes 0. */
export function withoutNoise(value: number): number {
  return (Number.isSafeInteger(value) ? value : Number(value.toPrecision(SOUND_DIGITS))) + 0;
}

/** A sum rounded at the larger number's last sound digit, so that cancelling leaves no noise behind. */
export function cleanSum(one: number, other: number): number {
  const sum = one + other;
  if (one === 0 || other === 0 || !Number.isFinite(sum)) return withoutNoise(sum);
  const decimals = SOUND_DIGITS - Math.ceil(Math.log10(Math.max(Math.abs(one), Math.abs(other))));
  return decimals < 0 || decimals > 100 ? withoutNoise(sum) : Number(sum.toFixed(decimals)) + 0;
}
