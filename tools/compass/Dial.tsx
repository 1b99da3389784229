import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';

import { turnTowards } from './course';
import { DIAL_BOX, Rose } from './Rose';
import { useHasHeading, useShownHeading, type CompassState } from './useCompass';

const HUB_SHARE = 0.42;

type Props = { size: number; compass: CompassState };

function TurnHub({ size, compass, bearing }: Props & { bearing: number }): ReactNode {
  const { tw } = useLook();
  const heading = useShownHeading(compass);
  if (heading === null) return null;
  const turn = turnTowards(bearing, heading);
  return (
    <View
      accessible
      testID="advice"
      style={[
        tw(
          'absolute items-center justify-center rounded-full border-2 bg-card',
          turn ? 'border-outline' : 'border-good',
        ),
        { width: size * HUB_SHARE, height: size * HUB_SHARE },
      ]}
    >
      {turn ? (
        <Icon name={turn.side === 'left' ? 'arrow-undo' : 'arrow-redo'} size={24} tone="accent" />
      ) : (
        <Icon name="checkmark-circle" size={34} tone="good" />
      )}
      <Text kind="strong" tone={turn ? 'secondary' : 'good'} maxFontSizeMultiplier={1.2}>
        {turn ? `Turn ${turn.side}` : 'On course'}
      </Text>
      {turn && <Text kind="figure" tabular maxFontSizeMultiplier={1.2}>{` ${turn.degrees}°`}</Text>}
    </View>
  );
}

export function Dial({ size, compass }: Props): ReactNode {
  const { tw, colours } = useLook();
  const { sensed, correction, locked } = compass;
  const hasHeading = useHasHeading(compass);
  // Set at every sample and never tweened, so it cannot swing the long way round.
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-sensed.get() - correction).toFixed(2)}deg` }],
  }));
  return (
    <View style={tw('items-center justify-center overflow-hidden', !hasHeading && 'opacity-30')}>
      <Animated.View aria-hidden testID="dial" style={turned}>
        <Rose size={size} locked={locked} />
      </Animated.View>
      <View aria-hidden style={tw('absolute')}>
        <Svg width={size} height={size} viewBox={DIAL_BOX}>
          <Path
            d="M-7 -149H7L0 -139V-118V-139Z"
            fill={colours.ink}
            stroke={colours.ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {locked !== null && <TurnHub size={size} compass={compass} bearing={locked} />}
    </View>
  );
}
