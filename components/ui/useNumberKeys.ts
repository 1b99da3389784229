import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

import { useKeyTarget, type KeyTarget } from './ExtraKeys';
import type { InputProps } from './Input';

/** A pointer takes the focus from the field as it presses a key, so the bar waits for the field to take it back. */
const LINGER_MS = 250;

/** The props that give an input the numeric keypad, and the bar of extra keys above it. */
export function useNumberKeys(text: string, onChangeText: (text: string) => void): Partial<InputProps> {
  const keyTarget = useKeyTarget();
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: Infinity, end: Infinity });
  const [hasLetters, setHasLetters] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);

  const type = useLatest((characters: string) => {
    const before = text.slice(0, selection.current.start) + characters;
    onChangeText(before + text.slice(selection.current.end));
    selection.current = { start: before.length, end: before.length };
  });

  useEffect(() => {
    if (!hasFocus) return undefined;
    const target: KeyTarget = {
      type,
      switchKeyboard: () => setHasLetters((had) => !had),
      keepFocus: () => input.current?.focus(),
    };
    keyTarget.setState(target, true);
    const release = (): void => keyTarget.setState((now) => (now === target ? null : now), true);
    return () => void setTimeout(release, LINGER_MS);
  }, [hasFocus, keyTarget, type]);

  return {
    ref: input,
    inputMode: hasLetters ? 'text' : 'decimal',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
    onSelectionChange: ({ nativeEvent }) => {
      selection.current = nativeEvent.selection;
    },
  };
}
