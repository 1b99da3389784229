import type { ReactNode } from 'react';

import { Tappable } from '@/components/ui/Tappable';
import { Text, type TextProps } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useCopy } from '@/hooks/useCopy';
import { useSpokenReading } from '@/hooks/useSpokenReading';

type Props = Pick<TextProps, 'kind' | 'tone'> & {
  /** Null until there is a reading. */
  value: string | null;
  /** Set smaller, after the value. */
  unit?: string;
  /** Draws the same words in another way. */
  children?: ReactNode;
};

/** A tool's main reading, which a tap copies. Render it from a leaf, so that a sample redraws nothing else. */
export function Readout({ value, unit, kind = 'display', tone, children }: Props): ReactNode {
  const { tw } = useLook();
  const copy = useCopy();
  const text = value === null ? null : [value, unit].filter(Boolean).join(' ');
  const spoken = useSpokenReading(text ?? 'No reading yet');
  return (
    <Tappable
      testID="readout"
      label={spoken}
      accessibilityHint="Copies the reading"
      style={tw('justify-center')}
      onPress={() => text && copy(text)}
    >
      {children ?? (
        <Text kind={kind} tone={value === null ? 'quiet' : tone} centred tabular>
          {value ?? '–'}
          {unit ? (
            <Text inline kind="figure" tone={tone === 'white' ? tone : 'quiet'}>{` ${unit}`}</Text>
          ) : null}
        </Text>
      )}
    </Tappable>
  );
}
