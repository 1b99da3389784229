import { Platform, StyleSheet } from 'react-native';
import type { Style, TailwindFn } from 'twrnc';
// The package's main entry would first make an instance that nothing here uses.
import { create } from 'twrnc/create';

import { BRAND_HUE, HUES, type Hue } from '@/constants/colours/accents';
import { paletteFor, shadesOf, type Palette, type Scheme } from '@/constants/colours/palette';
import { ICON_FONT, TYPEFACES } from '@/constants/typography';

import { createRequiredContext } from './required';

export type Look = {
  scheme: Scheme;
  hue: Hue;
  colours: Palette;
  /** Tailwind classes as one stable style. Colours are the palette's roles, as in `bg-accent/10`. */
  tw: (...classes: (string | false | null | undefined)[]) => Style;
};

export const [LookContext, useLook] = createRequiredContext<Look>('look');

function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Value;
  };
}

// Making a Tailwind instance is slow, so each scheme has one that knows every hue by name.
function tailwindFor(scheme: Scheme): TailwindFn {
  const colors: Record<string, string> = { ...paletteFor(scheme, BRAND_HUE), transparent: 'transparent' };
  for (const hue of Object.keys(HUES) as Hue[]) {
    const { fill, ink, glow, wash } = shadesOf(scheme, hue);
    Object.assign(colors, { [hue]: fill, [`${hue}Ink`]: ink, [`${hue}Glow`]: glow, [`${hue}Wash`]: wash });
  }
  const theme = { colors, fontFamily: { ...TYPEFACES, icon: ICON_FONT } };
  return create({ theme }, Platform.OS, Platform.constants?.reactNativeVersion);
}

const looks = cached((scheme: Scheme) => {
  const tailwind = tailwindFor(scheme);
  const styleOf = cached(
    (classes: string) => StyleSheet.create({ style: { ...tailwind.style(classes) } }).style,
  );
  return cached((hue: Hue): Look => {
    const inHue = cached((classes: string) => styleOf(classes.replaceAll('accent', hue)));
    return {
      scheme,
      hue,
      colours: paletteFor(scheme, hue),
      tw: (...classes) => inHue(classes.filter(Boolean).join(' ')),
    };
  });
});

export const lookOf = (scheme: Scheme, hue: Hue): Look => looks(scheme)(hue);
