import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useLatest } from '@/hooks/useLatest';

import { useKeyTarget, type KeyTarget } from './ExtraKeys';
import type { InputProps } from './Input';

/** The bar outlasts the focus a little, so that it does not blink on the way to the next field. */
const LINGER_MS = 250;

type NumberKeys = { keys: Partial<InputProps>; hasFocus: boolean };

/** `keys` are the props that give an input the numeric keypad, and the bar of extra keys above it. */
export function useNumberKeys(text: string, onChangeText: (text: string) => void): NumberKeys {
  const keyTarget = useKeyTarget();
  const input = useRef<TextInput & { selectionStart?: number; selectionEnd?: number }>(null);
  const selection = useRef({ start: Infinity, end: Infinity });
  // The caret is placed only just after a key of the bar. Holding it any longer would fight the keyboard.
  const [placed, setPlaced] = useState<{ text: string; caret: InputProps['selection'] } | null>(null);
  const [hasLetters, setHasLetters] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);

  const type = useLatest((characters: string) => {
    // A browser sends no event when it selects the text on focus, but its input can be asked.
    const before = text.slice(0, input.current?.selectionStart ?? selection.current.start) + characters;
    const typed = before + text.slice(input.current?.selectionEnd ?? selection.current.end);
    selection.current = { start: before.length, end: before.length };
    setPlaced({ text: typed, caret: selection.current });
    onChangeText(typed);
  });

  useEffect(() => {
    if (!hasFocus) return undefined;
    const target: KeyTarget = {
      type,
      switchKeyboard: () => setHasLetters((had) => !had),
    };
    keyTarget.setState(target, true);
    const release = (): void => keyTarget.setState((now) => (now === target ? null : now), true);
    return () => void setTimeout(release, LINGER_MS);
  }, [hasFocus, keyTarget, type]);

  const keys: Partial<InputProps> = {
    ref: input,
    selection: placed?.text === text ? placed.caret : undefined,
    inputMode: hasLetters ? 'text' : 'decimal',
    // iOS redraws an open keyboard in its new mode only for an input that has one of these.
    inputAccessoryViewID: 'extra-keys',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    onFocus: () => setHasFocus(true),
    onBlur: () => setHasFocus(false),
    onSelectionChange: ({ nativeEvent }) => {
      selection.current = nativeEvent.selection;
      if (placed) setPlaced(null);
    },
  };
  return { keys, hasFocus };
}
