import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLook } from '@/context/look';

import { Button } from './Button';
import type { ChoiceProps } from './choice';

/** Leaves part of the chip before the chosen one in sight, to show that the row scrolls. */
const PEEK = 56;

/** One choice from a row of pills, which scrolls out to the screen's edges unless it is told to wrap. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const { tw } = useLook();
  const scroller = useRef<ScrollView>(null);
  const starts = useRef(new Map<Value | null, number>());
  const reveal = useCallback((chosen: Value | null, animated: boolean): void => {
    const start = starts.current.get(chosen);
    if (start !== undefined) scroller.current?.scrollTo({ x: Math.max(0, start - PEEK), animated });
  }, []);
  useEffect(() => reveal(value, true), [reveal, value]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={tw('flex-row gap-2', wrap ? 'flex-wrap' : 'px-4')}>
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          size="small"
          fill={option.value === value ? 'solid' : 'outline'}
          onLayout={({ nativeEvent }) => {
            starts.current.set(option.value, nativeEvent.layout.x);
            if (option.value === value) reveal(value, false);
          }}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw('-mx-4 shrink-0 grow-0')}
    >
      {chips}
    </ScrollView>
  );
}
