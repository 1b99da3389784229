// The International Standard Atmosphere: air cools steadily up to 11 km, and keeps one temperature above.
const STANDARD_HPA = 1013.25;

const SEA_LEVEL_K = 288.15;
const LAPSE_K_PER_M = 0.0065;
const TROPOPAUSE_M = 11_000;
/** Air's gas constant over gravity. */
const METRES_PER_K = 287.05287 / 9.80665;

const EXPONENT = LAPSE_K_PER_M * METRES_PER_K;
const UPPER_SCALE_M = (SEA_LEVEL_K - LAPSE_K_PER_M * TROPOPAUSE_M) * METRES_PER_K;

/** The share of sea-level pressure that is left at a height. */
function shareAt(heightM: number): number {
  const lower = Math.min(heightM, TROPOPAUSE_M);
  const cooled = 1 - (LAPSE_K_PER_M * lower) / SEA_LEVEL_K;
  return cooled ** (1 / EXPONENT) * Math.exp((lower - heightM) / UPPER_SCALE_M);
}

export function pressureAltitudeM(hPa: number, seaLevelHPa: number = STANDARD_HPA): number {
  const share = hPa / seaLevelHPa;
  const lower = Math.max(share, shareAt(TROPOPAUSE_M));
  return (SEA_LEVEL_K / LAPSE_K_PER_M) * (1 - lower ** EXPONENT) + UPPER_SCALE_M * Math.log(lower / share);
}

/** The sea-level pressure that makes this pressure read as this height. */
export const seaLevelFrom = (hPa: number, heightM: number): number => hPa / shareAt(heightM);
