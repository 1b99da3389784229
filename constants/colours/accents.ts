/**
 * Shades of each hue. In light, `solid` fills under white text and `ink` is for text on a wash.
 * In dark, `bright` fills under dark text and `pale` is for text. Gradients run from `deep` to `solid`.
 */
export const HUES = {
  indigo: { deep: '#1E1B4B', ink: '#4338CA', solid: '#4F46E5', bright: '#818CF8', pale: '#A5B4FC' },
  blue: { deep: '#172554', ink: '#1E40AF', solid: '#1D4ED8', bright: '#60A5FA', pale: '#93C5FD' },
  sky: { deep: '#082F49', ink: '#075985', solid: '#0369A1', bright: '#38BDF8', pale: '#7DD3FC' },
  cyan: { deep: '#083344', ink: '#155E75', solid: '#0E7490', bright: '#22D3EE', pale: '#67E8F9' },
  teal: { deep: '#042F2E', ink: '#115E59', solid: '#0F766E', bright: '#2DD4BF', pale: '#5EEAD4' },
  green: { deep: '#052E16', ink: '#166534', solid: '#15803D', bright: '#4ADE80', pale: '#86EFAC' },
  amber: { deep: '#451A03', ink: '#92400E', solid: '#B45309', bright: '#FBBF24', pale: '#FCD34D' },
  orange: { deep: '#431407', ink: '#9A3412', solid: '#C2410C', bright: '#FB923C', pale: '#FDBA74' },
  red: { deep: '#450A0A', ink: '#991B1B', solid: '#B91C1C', bright: '#F87171', pale: '#FCA5A5' },
  rose: { deep: '#4C0519', ink: '#9F1239', solid: '#BE123C', bright: '#FB7185', pale: '#FDA4AF' },
  fuchsia: { deep: '#4A044E', ink: '#86198F', solid: '#A21CAF', bright: '#E879F9', pale: '#F0ABFC' },
  violet: { deep: '#2E1065', ink: '#5B21B6', solid: '#6D28D9', bright: '#A78BFA', pale: '#C4B5FD' },
} as const;

export type Hue = keyof typeof HUES;

export const BRAND_HUE: Hue = 'indigo';
