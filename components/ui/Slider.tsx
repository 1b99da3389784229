import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';
import { clamp } from '@/lib/clamp';

import { IconButton } from './Button';

type Props = {
  label: string;
  value: number;
  /** The value as a screen reader should speak it. */
  spoken: string;
  min: number;
  max: number;
  step: number;
  /** How far each button moves it, if not one step. */
  nudge?: number;
  onChange: (value: number) => void;
};

/** A slider between minus and plus buttons, so that nobody has to drag. */
export function Slider({ label, value, spoken, min, max, step, nudge, onChange }: Props): ReactNode {
  const { tw, colours } = useLook();
  const move = (direction: number): void => onChange(clamp(value + direction * (nudge ?? step), min, max));
  const name = label.toLowerCase();
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <IconButton
        round
        icon="remove"
        label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => move(-1)}
      />
      <NativeSlider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={spoken}
        style={tw('h-11 flex-1')}
        // The library takes a value of 0 for no value, and draws it at the left end.
        value={value - min}
        maximumValue={max - min}
        step={step}
        onValueChange={(fromMin) => onChange(min + fromMin)}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.edge}
        thumbTintColor={colours.accent}
      />
      <IconButton
        round
        icon="add"
        label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => move(1)}
      />
    </View>
  );
}
