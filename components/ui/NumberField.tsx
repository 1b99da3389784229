import type { ReactNode } from 'react';

import type { Amount } from '@/lib/numbers/amount';

import { Field, type FieldProps } from './Field';
import { useNumberKeys } from './useNumberKeys';

type NumberFieldProps = Omit<FieldProps, 'value' | 'onChangeText' | 'ref' | 'onFocus' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** What the amount reader made of `value`. */
  amount: Amount;
};

/** The one field for numbers. It keeps the text as typed, and says what it understood or why it could not. */
export function NumberField({ amount, hint, problem, ...field }: NumberFieldProps): ReactNode {
  const { keys, hasFocus } = useNumberKeys(field.value, field.onChangeText);
  const understood = amount.kind === 'value' && amount.understood;
  const messages = { hint: understood ? `= ${understood}` : hint, problem };
  if (amount.kind === 'problem') {
    // Half-typed text gets advice, which turns into an error only if it is left that way.
    messages.hint = amount.message;
    messages.problem = hasFocus && amount.mayBeHalfTyped ? null : amount.message;
  }
  return <Field kind="figure" {...messages} {...keys} {...field} />;
}
