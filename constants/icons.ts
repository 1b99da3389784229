import type Ionicons from '@expo/vector-icons/Ionicons';

/** The icons that Ionicons lacks, as strokes on a 24-point grid. */
export const DRAWN_ICONS = {
  vial: 'M4.5 7.5h15a3 3 0 0 1 3 3v3a3 3 0 0 1-3 3h-15a3 3 0 0 1-3-3v-3a3 3 0 0 1 3-3zM7.5 7.5v9M16.5 7.5v9M14 12a2 2 0 1 1-4 0 2 2 0 0 1 4 0z',
  bullseye:
    'M21.5 12a9.5 9.5 0 1 1-19 0 9.5 9.5 0 0 1 19 0zM17 12a5 5 0 1 1-10 0 5 5 0 0 1 10 0zM14.2 11.4a1.6 1.6 0 1 1-3.2 0 1.6 1.6 0 0 1 3.2 0zM12 2.5V7M12 17v4.5M2.5 12H7M17 12h4.5',
  ruler:
    'M16.2 2.1l5.7 5.7L7.8 21.9l-5.7-5.7zM13.4 4.9l2.6 2.6M10.6 7.7l1.7 1.7M7.7 10.6l2.6 2.6M4.9 13.4l1.7 1.7',
  protractor:
    'M2 18.5V16a10 10 0 0 1 20 0v2.5zM8 15.5a4 4 0 0 1 8 0zM12 6v2.5M4.9 8.9l1.8 1.8M19.1 8.9l-1.8 1.8',
  mirror:
    'M18.5 9.2a6.5 7.2 0 1 1-13 0 6.5 7.2 0 0 1 13 0zM12 16.4V22M8.5 22h7M9.2 9l3.3-3.3M11.2 11.8l3.6-3.6',
  mountain: 'M1.8 19.5L9.5 5l4.7 8.8L16.5 10l5.7 9.5zM6.8 10.1l2.7 2 2.7-2',
  metronome: 'M9.5 2.5h5l5 19h-15zM5.8 16.5h12.4M12 16.5l8-11',
} as const;

export type IconName = keyof typeof DRAWN_ICONS | keyof typeof Ionicons.glyphMap;

/** Our mark on a 34-point grid, filled even-odd: a pocket with a level's vial set into it. */
export const MARK =
  'M9.5 7h15A1.5 1.5 0 0 1 26 8.5V10H8V8.5A1.5 1.5 0 0 1 9.5 7zM8 11.4h18v9.9a3 3 0 0 1-1.5 2.6l-6.5 3.8a2 2 0 0 1-2 0l-6.5-3.8A3 3 0 0 1 8 21.3zM13.6 15.2a2.8 2.8 0 0 0 0 5.6h6.8a2.8 2.8 0 0 0 0-5.6zM18.8 18a1.8 1.8 0 1 1-3.6 0 1.8 1.8 0 0 1 3.6 0z';
