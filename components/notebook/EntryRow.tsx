import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Thumbnail } from '@/components/picture/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { formatDay, formatTimeOfDay } from '@/lib/dates';
import type { NotebookEntry } from '@/lib/records/entry';

import { ConfirmDelete } from './ConfirmDelete';

const DELETE_DISTANCE = 72;

export function EntryRow({ entry }: { entry: NotebookEntry }): ReactNode {
  const { tw } = useLook();
  const { uses24HourClock } = useDevice().info;
  const [isAsking, setIsAsking] = useState(false);
  const shift = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }) => setIsAsking(translationX < -DELETE_DISTANCE))
    .onFinalize(() => shift.set(withTiming(0)));

  const tool = toolById(entry.toolId);
  const date = new Date(entry.createdAt);
  return (
    <View style={tw('justify-center')}>
      <View style={tw('absolute right-6')}>
        <Icon name="trash-outline" size={24} tone="danger" />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[tw('rounded-2xl border border-outline bg-card'), slid]}>
          <Tappable
            testID="entry"
            label={`${tool.name}, ${entry.headline}`}
            style={tw('flex-row items-center gap-3 p-3')}
            // A mouse ends its swipe with a click.
            onPress={() => shift.get() === 0 && router.navigate(`/notebook/${entry.id}`)}
          >
            <Thumbnail path={entry.imageUri}>
              <Tinted hue={tool.hue}>
                <IconChip icon={tool.icon} />
              </Tinted>
            </Thumbnail>
            <View style={tw('flex-1')}>
              <Text kind="heading" numberOfLines={2}>
                {entry.headline}
              </Text>
              <Text kind="caption">{`${tool.name} · ${formatDay(date)}, ${formatTimeOfDay(date, uses24HourClock)}`}</Text>
              {entry.note !== '' && (
                <Text kind="small" numberOfLines={2}>
                  {entry.note}
                </Text>
              )}
            </View>
          </Tappable>
        </Animated.View>
      </GestureDetector>
      {isAsking && <ConfirmDelete entry={entry} onClose={() => setIsAsking(false)} />}
    </View>
  );
}
