import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps, TextProps } from 'react-native';

import type { Stop } from './stream';

/** The user's text size, and the views that draw at it, each up to its `maxFontSizeMultiplier`. */
export type Lettering = {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** 1 is the usual size. */
  fontScale: () => number;
  /** Calls back whenever the size may have changed. */
  watch: (onChange: () => void) => Stop;
};
