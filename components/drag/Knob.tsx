import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

import { STRIDE, type Nudging } from './Nudger';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type Spoken = { now: number; max: number; text: string };

type Props<Value> = Nudging<Value> & {
  label: string;
  testID: string;
  spokenOf: (value: Value) => Spoken;
};

/** The lettered face of a `Handle`. To a screen reader it is a slider. */
export function Knob<Value>({ by, nudged, letter, label, testID, spokenOf }: Props<Value>): ReactNode {
  const { tw } = useLook();
  const { now, max, text } = spokenOf(useStore(by.live));
  return (
    <View
      accessible
      testID={testID}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(now)}
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        by.move((value) => nudged(value, actionName === 'increment' ? STRIDE : -STRIDE));
        by.settle();
      }}
      style={tw('flex-1 p-1')}
    >
      <View
        style={tw('flex-1 items-center justify-center rounded-full border-2 border-card bg-accent shadow-md')}
      >
        <Text kind="heading" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {letter}
        </Text>
      </View>
    </View>
  );
}
