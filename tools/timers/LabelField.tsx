import type { ReactNode } from 'react';

import { Field, type FieldProps } from '@/components/ui/Field';

const LONGEST_LABEL = 40;

export function LabelField(field: Omit<FieldProps, 'label'>): ReactNode {
  return (
    <Field label="Label" placeholder="Optional" maxLength={LONGEST_LABEL} enterKeyHint="done" {...field} />
  );
}
