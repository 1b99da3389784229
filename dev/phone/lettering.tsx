import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import type { Lettering } from '@/lib/device/lettering';

type Sized = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

function enlarge(
  { style, allowFontScaling, maxFontSizeMultiplier }: Sized,
  fontScale: number,
): Sized['style'] {
  if (allowFontScaling === false) return style;
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/** A browser has no text size setting, so these views do the enlarging that a phone's own would. */
export function createLettering(fontScale: number): Lettering {
  const usual: Lettering = { Text, TextInput, fontScale: () => fontScale, watch: () => () => {} };
  if (fontScale === 1) return usual;
  return {
    ...usual,
    Text: (props) => <Text {...props} style={enlarge(props, fontScale)} />,
    TextInput: (props) => <TextInput {...props} style={enlarge(props, fontScale)} />,
  };
}
