export const TYPEFACES = {
  400: 'SpaceGrotesk-Regular',
  500: 'SpaceGrotesk-Medium',
  600: 'SpaceGrotesk-SemiBold',
  700: 'SpaceGrotesk-Bold',
} as const;

/** Of a tabular digit, as a share of the font size. */
export const DIGIT_WIDTH = 0.63;

export const ICON_FONT = 'ionicons';

type TextKindSpec = {
  size: number;
  line: number;
  weight: keyof typeof TYPEFACES;
  tone: 'ink' | 'secondary' | 'quiet';
  /** How far the phone's text size may enlarge it. Figures that are already large grow least. */
  maxScale: number;
};

export const TEXT_KINDS = {
  giant: { size: 84, line: 92, weight: 700, tone: 'ink', maxScale: 1 },
  display: { size: 60, line: 68, weight: 700, tone: 'ink', maxScale: 1.1 },
  value: { size: 36, line: 44, weight: 700, tone: 'ink', maxScale: 1.3 },
  figure: { size: 22, line: 28, weight: 700, tone: 'ink', maxScale: 1.5 },
  title: { size: 18, line: 24, weight: 700, tone: 'ink', maxScale: 1.6 },
  heading: { size: 16, line: 22, weight: 600, tone: 'ink', maxScale: 2 },
  body: { size: 15, line: 22, weight: 400, tone: 'secondary', maxScale: 2 },
  strong: { size: 14, line: 20, weight: 600, tone: 'ink', maxScale: 2 },
  small: { size: 13, line: 18, weight: 500, tone: 'secondary', maxScale: 2 },
  caption: { size: 12, line: 16, weight: 400, tone: 'quiet', maxScale: 2 },
  badge: { size: 11, line: 14, weight: 600, tone: 'secondary', maxScale: 2 },
  label: { size: 11, line: 16, weight: 600, tone: 'quiet', maxScale: 2 },
} as const satisfies Record<string, TextKindSpec>;

export type TextKind = keyof typeof TEXT_KINDS;
