import { HUES, type Hue } from './accents';

export type Scheme = 'light' | 'dark';

/** The same in both schemes: for whatever lies over a camera picture or a gradient, or gives light. */
export const FIXED_COLOURS = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(2,6,23,0.6)',
} as const;

const SURFACES = {
  light: {
    page: '#F0F4F8',
    bar: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F8FAFC',
    outline: 'rgba(0,0,0,0.1)',
    edge: 'rgba(0,0,0,0.18)',
    ink: '#0B1120',
    secondary: '#334155',
    quiet: '#475569',
    onAccent: '#FFFFFF',
    star: '#D97706',
  },
  dark: {
    page: '#0B1120',
    bar: '#131D35',
    card: '#1A2540',
    field: '#0F1829',
    outline: 'rgba(255,255,255,0.1)',
    edge: 'rgba(255,255,255,0.18)',
    ink: '#F0F4FF',
    secondary: '#CBD5E1',
    quiet: '#94A3B8',
    onAccent: '#0B1120',
    star: '#FBBF24',
  },
} as const;

export type ColourRole =
  | keyof typeof FIXED_COLOURS
  | keyof typeof SURFACES.light
  | 'accent'
  | 'accentInk'
  | 'accentGlow'
  | 'good'
  | 'warning'
  | 'danger';

export type Palette = Record<ColourRole, string>;

export function paletteFor(scheme: Scheme, hue: Hue): Palette {
  const [fill, text] = scheme === 'light' ? (['solid', 'ink'] as const) : (['bright', 'pale'] as const);
  return {
    ...FIXED_COLOURS,
    ...SURFACES[scheme],
    accent: HUES[hue][fill],
    accentInk: HUES[hue][text],
    accentGlow: HUES[hue].bright,
    good: HUES.green[text],
    warning: HUES.amber[text],
    danger: HUES.red[text],
  };
}
