import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useLook } from '@/context/look';

export type TappableProps = Omit<PressableProps, 'style' | 'children' | 'hitSlop'> & {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: named, at least 44 points each way, and visibly pressed. */
export function Tappable({ label, style, disabled, ...rest }: TappableProps): ReactNode {
  const { tw } = useLook();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        tw('min-h-11 min-w-11', pressed && 'opacity-60', disabled && 'opacity-40'),
        style,
      ]}
      {...rest}
    />
  );
}
