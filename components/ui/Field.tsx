import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { Input, type InputProps } from './Input';
import { Text } from './Text';

export type FieldProps = InputProps & {
  /** Always in sight at the end of the box, such as a unit. */
  suffix?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  hint?: string | null;
  /** Shown in place of the hint. */
  problem?: string | null;
};

/** A labelled box to type in, with its message under it. */
export function Field({
  suffix,
  accessory,
  hint,
  problem,
  onFocus,
  onBlur,
  style,
  ...input
}: FieldProps): ReactNode {
  const { tw } = useLook();
  const [hasFocus, setHasFocus] = useState(false);
  const message = problem ?? hint;
  const calmEdge = hasFocus ? 'border-accent' : 'border-edge';
  return (
    <View style={tw('gap-1.5')}>
      <Text kind="label">{input.label}</Text>
      <View
        style={tw(
          'flex-row items-center gap-2 rounded-xl border bg-field pl-3',
          accessory ? 'pr-1' : 'pr-3',
          problem ? 'border-danger' : calmEdge,
        )}
      >
        <Input
          accessibilityHint={message ?? suffix}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          style={[tw(input.multiline ? 'min-h-24 py-3' : 'min-h-13'), style]}
          onFocus={(event) => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? (
          <Text kind="strong" tone="quiet">
            {suffix}
          </Text>
        ) : null}
        {accessory}
      </View>
      {message ? (
        <Text
          testID={problem ? 'field-problem' : undefined}
          kind="small"
          tone={problem ? 'danger' : 'quiet'}
          aria-live={problem ? 'polite' : 'off'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
