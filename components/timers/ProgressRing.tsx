import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useLook } from '@/context/look';

import type { Countdown } from './useCountdown';

const ICONS = {
  idle: 'hourglass-outline',
  running: 'hourglass-outline',
  paused: 'pause',
  done: 'checkmark',
} as const;

type Props = { size: number; countdown: Countdown; children?: ReactNode };

/** The time left as an arc from twelve o'clock, round `children` or else an icon of the timer's state. */
export function ProgressRing({ size, countdown: { state, fraction }, children }: Props): ReactNode {
  const { tw, colours } = useLook();
  const tone = ({ idle: 'quiet', running: 'accent', paused: 'quiet', done: 'good' } as const)[state];
  const middle = size / 2;
  const strokeWidth = 3 + size / 32;
  const r = middle - strokeWidth / 2;
  const around = 2 * Math.PI * r;
  const circle = { cx: middle, cy: middle, r, strokeWidth, stroke: colours[tone], fill: 'none' };
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} strokeOpacity={state === 'done' ? 1 : 0.16} />
        {fraction > 0 && (
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[around * fraction, around]}
            transform={`rotate(-90 ${middle} ${middle})`}
          />
        )}
      </Svg>
      <View style={tw('absolute inset-0 items-center justify-center')}>
        {children ?? <Icon name={ICONS[state]} size={size * 0.4} tone={tone} />}
      </View>
    </View>
  );
}
