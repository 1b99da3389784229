import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { formatElapsed } from '@/lib/timers/digits';

import { lapsOf, type Lap } from './laps';

const RANK_TONES = { Fastest: 'good', Slowest: 'warning' } as const;
const TIME_COLUMN = 'w-[32%] text-right';

const LapLine = memo(function LapLine({ number, lapMs, totalMs, rank }: Lap): ReactNode {
  const { tw } = useLook();
  const { decimalMark } = useDevice().info;
  const time = { kind: 'strong', tabular: true, maxFontSizeMultiplier: 1.2, style: tw(TIME_COLUMN) } as const;
  return (
    <View
      accessible
      testID="lap"
      style={tw('min-h-11 flex-row items-center border-b border-outline px-4 py-1')}
    >
      <View style={tw('flex-1 flex-row flex-wrap items-center gap-x-2')}>
        <Text kind="strong" tone="secondary" tabular maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
        {rank !== null && (
          <Badge tone={RANK_TONES[rank]} maxFontSizeMultiplier={1.2}>
            {rank}
          </Badge>
        )}
      </View>
      <Text {...time} tone={rank ? RANK_TONES[rank] : 'ink'}>
        {formatElapsed(lapMs, decimalMark)}
      </Text>
      <Text {...time} tone="quiet">
        {formatElapsed(totalMs, decimalMark)}
      </Text>
    </View>
  );
});

const renderLap = ({ item }: { item: Lap }): ReactElement => <LapLine {...item} />;
const keyOf = ({ number }: Lap): string => String(number);

/** Newest first. Only the rows near the screen are drawn. */
export function LapTable({ lengths }: { lengths: readonly number[] }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('flex-1 overflow-hidden rounded-2xl border border-outline bg-card')}>
      <View style={tw('flex-row border-b border-outline px-4 py-2.5')}>
        {['Lap', 'Lap time', 'Total'].map((heading, index) => (
          <Text
            key={heading}
            kind="label"
            maxFontSizeMultiplier={1.3}
            style={tw(index === 0 ? 'flex-1' : TIME_COLUMN)}
          >
            {heading}
          </Text>
        ))}
      </View>
      <FlatList
        tabIndex={0}
        data={lapsOf(lengths).reverse()}
        renderItem={renderLap}
        keyExtractor={keyOf}
        windowSize={3}
      />
    </View>
  );
}
