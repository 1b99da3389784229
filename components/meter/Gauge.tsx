import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Stage } from '@/components/ui/Stage';
import { Text } from '@/components/ui/Text';
import { DIGIT_WIDTH } from '@/constants/typography';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { formatFigure } from '@/lib/meter/display';
import type { Log } from '@/lib/meter/log';
import type { MeterProps } from '@/lib/meter/meter';

import { angleOn, Dial, DIAL_HEIGHT, DIAL_RIM } from './Dial';

type Props = MeterProps & { radius: number };

const POINTERS = {
  latest: { outline: 'M-7 9a7 7 0 0 1 14 0L1.5 44h-3z', tone: 'ink' },
  maximum: { outline: 'M-2.5 7a2.5 2.5 0 0 1 5 0v24a2.5 2.5 0 0 1-5 0z', tone: 'accentInk' },
} as const;

const GLIDE = { duration: 110, easing: Easing.linear };
/** A smaller move looks smooth without the cost of animating it. */
const GLIDES_FROM_DEG = 2.5;
const SHOWS_FROM_DEG = 0.4;

/** The figure's size as a share of the radius. */
const FIGURE_SHARE = 0.38;

function Pointer({ meter: { live }, display, radius, at }: Props & { at: keyof typeof POINTERS }): ReactNode {
  const { tw, colours } = useLook();
  const { outline, tone } = POINTERS[at];
  const degrees = useSharedValue(angleOn(display.scale, 0));

  useEffect(() => {
    let aim = degrees.get();
    const follow = (log: Log): void => {
      const logged = log[at];
      const next = angleOn(display.scale, logged === null ? 0 : display.convert(logged));
      const move = Math.abs(next - aim);
      if (move < SHOWS_FROM_DEG) return;
      degrees.set(move < GLIDES_FROM_DEG ? next : withTiming(next, GLIDE));
      aim = next;
    };
    follow(live.getState());
    return live.subscribe(follow);
  }, [live, display, at, degrees]);

  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get().toFixed(2)}deg` }] }));
  return (
    <Animated.View
      aria-hidden
      style={[
        tw('pointer-events-none absolute top-0 w-5'),
        { left: radius - 10, height: radius * 2 },
        turned,
      ]}
    >
      <Svg width={20} height={46} viewBox="-10 0 20 46">
        <Path
          d={outline}
          fill={colours[tone]}
          stroke={colours.card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

function Figure({ meter, display, radius }: Props): ReactNode {
  const { mark } = useNumbers();
  const figure = useStore(meter.live, ({ latest }) =>
    latest === null ? null : formatFigure(display, latest, mark),
  );
  const text = figure ?? '–';
  const fullSize = Math.round(radius * FIGURE_SHARE);
  const fontSize = Math.min(fullSize, (2 * (radius - DIAL_RIM)) / (text.length * DIGIT_WIDTH));
  return (
    <Readout value={figure} unit={display.unit}>
      <Text
        kind="display"
        centred
        tabular
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fullSize + 8 }}
      >
        {text}
      </Text>
      <Text kind="title" tone="secondary" centred maxFontSizeMultiplier={1.2}>
        {display.unit}
      </Text>
    </Readout>
  );
}

/** The reading inside its dial, with a small pointer left at the maximum. It takes the room that is left. */
export function Gauge(props: MeterProps): ReactNode {
  const { tw } = useLook();
  return (
    <Stage minHeight={200}>
      {({ width, height }) => {
        const radius = Math.floor(Math.min(width / 2, height / DIAL_HEIGHT, 240));
        return (
          <View style={tw('overflow-hidden')}>
            <Dial radius={radius} scale={props.display.scale} />
            <Pointer {...props} radius={radius} at="maximum" />
            <Pointer {...props} radius={radius} at="latest" />
            <View style={[tw('absolute inset-0 items-center justify-center'), { top: radius / 2 }]}>
              <Figure {...props} radius={radius} />
            </View>
          </View>
        );
      }}
    </Stage>
  );
}
