import type { ReactNode } from 'react';

import { singleTap } from '@/components/timers/single-tap';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { formatDuration } from '@/lib/timers/digits';

const PRESET_MINUTES = [1, 2, 3, 5, 10, 15, 30, 60];

type Props = Pick<ButtonProps, 'style'> & { onStart: (seconds: number) => void };

/** Buttons that each start a timer in one tap, for a parent to lay out. */
export function Presets({ style, onStart }: Props): ReactNode {
  return PRESET_MINUTES.map((minutes) => (
    <Button
      key={minutes}
      label={formatDuration(minutes * 60)}
      accessibilityHint="Starts a timer"
      fill="soft"
      size="small"
      style={style}
      onPress={singleTap(() => onStart(minutes * 60))}
    />
  ));
}
