import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { TEXT_KINDS, type TextKind } from '@/constants/typography';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';

export type InputProps = TextInputProps & { label: string; kind?: TextKind; ref?: Ref<TextInput> };

// The box round an input shows its focus.
const NO_OUTLINE = { outlineWidth: 0, outlineStyle: 'solid' } as const;

/** Bare typing in the app's typeface. */
export function Input({ label, kind = 'body', style, ...rest }: InputProps): ReactNode {
  const { tw, colours, scheme } = useLook();
  const { TextInput: PhoneInput } = useDevice().lettering;
  const { size, weight, maxScale } = TEXT_KINDS[kind];
  return (
    <PhoneInput
      aria-label={label}
      maxFontSizeMultiplier={maxScale}
      keyboardAppearance={scheme}
      placeholderTextColor={colours.quiet}
      cursorColor={colours.accent}
      style={[tw(`min-h-11 min-w-11 flex-1 p-0 font-${weight} text-[${size}px] text-ink`), NO_OUTLINE, style]}
      {...rest}
    />
  );
}
