const PLACES = 6;

/** Digits enter from the right, as on a microwave. Those that do not fit are ignored. */
export const withKey = (keyed: string, key: string): string =>
  (keyed + key).replace(/^0+/, '').slice(0, PLACES);

/** Hours, minutes and seconds, as two digits each. */
export function pairsOf(keyed: string): string[] {
  const digits = keyed.padStart(PLACES, '0');
  return [0, 2, 4].map((start) => digits.slice(start, start + 2));
}

/** Minutes and seconds may pass 59, so 9, 0 is a minute and a half. */
export const secondsOf = (keyed: string): number =>
  pairsOf(keyed).reduce((total, pair) => total * 60 + Number(pair), 0);
