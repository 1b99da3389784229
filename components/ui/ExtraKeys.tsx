import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { useLook } from '@/context/look';
import { createRequiredContext } from '@/context/required';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The number field that is being typed in. */
export type KeyTarget = {
  type: (characters: string) => void;
  switchKeyboard: () => void;
};

export const [KeyTargetContext, useKeyTarget] =
  createRequiredContext<StoreApi<KeyTarget | null>>('key target');

const BAR_KEYS = [
  { label: 'Minus', face: '−', types: '-' },
  { label: 'Plus', face: '+', types: '+' },
  { label: 'Fraction bar', face: '/', types: '/' },
  { label: 'Feet', face: 'ft ′', types: "' " },
  { label: 'Inches', face: 'in ″', types: '"' },
  { label: 'Space', face: 'space', types: ' ' },
  { label: 'Switch between digits and letters', face: 'abc', types: null },
];

/** The keys that measurements need and that numeric keypads lack, in a bar on top of the keyboard. */
export function ExtraKeys(): ReactNode {
  const { tw } = useLook();
  const target = useStore(useKeyTarget());
  if (!target) return null;
  // Eight keys of full width do not fit the narrowest phones.
  const keyStyle = tw('min-w-10 max-w-20 flex-1 items-center justify-center');
  return (
    <View
      style={tw('flex-row justify-center border-t border-edge bg-bar')}
      // A press would otherwise take the focus from the field.
      onPointerDown={(event) => event.preventDefault()}
    >
      {BAR_KEYS.map(({ label, face, types }) => (
        <Tappable
          key={label}
          label={label}
          style={keyStyle}
          onPress={() => (types ? target.type(types) : target.switchKeyboard())}
        >
          <Text kind={face.length === 1 ? 'figure' : 'small'} tone="ink" maxFontSizeMultiplier={1.1}>
            {face}
          </Text>
        </Tappable>
      ))}
      <Tappable label="Hide keyboard" style={keyStyle} onPress={() => Keyboard.dismiss()}>
        <Icon name="chevron-down" tone="accent" />
      </Tappable>
    </View>
  );
}
