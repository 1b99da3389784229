import type { DecimalMark } from '@/lib/device/system';

/** With exactly this many decimals, and never "-0.0". */
export function formatFixed(value: number, decimals: number, mark: DecimalMark): string {
  const text = value.toFixed(decimals);
  return (Number(text) === 0 ? text.replace('-', '') : text).replace('.', mark);
}

/** With at most this many decimals. */
export function formatRounded(value: number, decimals: number, mark: DecimalMark): string {
  return String(Number(value.toFixed(decimals))).replace('.', mark);
}
