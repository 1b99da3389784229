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
  | 'danger'
  | `${'accent' | 'good' | 'warning' | 'danger'}Wash`;

export type Palette = Record<ColourRole, string>;

const WASH_STRENGTH = 0.15;

/** Opaque, because a translucent warm hue turns to mud on the cool page. */
function washOf(scheme: Scheme, hue: Hue): string {
  const channels = [1, 3, 5].map((at) => {
    const [under, over] = [SURFACES[scheme].bar, HUES[hue].bright].map((hex) =>
      parseInt(hex.slice(at, at + 2), 16),
    );
    return Math.round(under + (over - under) * WASH_STRENGTH);
  });
  return `rgb(${channels.join(',')})`;
}

export function shadesOf(scheme: Scheme, hue: Hue): Record<'fill' | 'ink' | 'glow' | 'wash', string> {
  const { solid, ink, bright, pale } = HUES[hue];
  const fillAndInk = scheme === 'light' ? { fill: solid, ink } : { fill: bright, ink: pale };
  return { ...fillAndInk, glow: bright, wash: washOf(scheme, hue) };
}

export function paletteFor(scheme: Scheme, hue: Hue): Palette {
  const [accent, good, warning, danger] = ([hue, 'green', 'amber', 'red'] as const).map((each) =>
    shadesOf(scheme, each),
  );
  return {
    ...FIXED_COLOURS,
    ...SURFACES[scheme],
    accent: accent.fill,
    accentInk: accent.ink,
    accentGlow: accent.glow,
    accentWash: accent.wash,
    good: good.ink,
    goodWash: good.wash,
    warning: warning.ink,
    warningWash: warning.wash,
    danger: danger.ink,
    dangerWash: danger.wash,
  };
}
