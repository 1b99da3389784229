import type { ReactNode } from 'react';

import type { Amount } from '@/lib/numbers/amount';

import { Field, type FieldProps } from './Field';
import { useNumberKeys } from './useNumberKeys';

export type NumberFieldProps = Omit<FieldProps, 'value' | 'onChangeText' | 'ref' | 'onFocus' | 'onBlur'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** What the amount reader made of `value`. */
  amount: Amount;
};

/** The one field for numbers. It keeps the text as typed, and says what it understood or why it could not. */
export function NumberField({ amount, hint, problem, ...field }: NumberFieldProps): ReactNode {
  const keys = useNumberKeys(field.value, field.onChangeText);
  const understood = amount.kind === 'value' && amount.understood;
  return (
    <Field
      kind="figure"
      hint={understood ? `= ${understood}` : hint}
      problem={amount.kind === 'problem' ? amount.message : problem}
      {...keys}
      {...field}
    />
  );
}
