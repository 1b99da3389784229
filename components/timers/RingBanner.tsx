import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconChip } from '@/components/ui/IconChip';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useTimerWatcher } from '@/context/timers';
import { changeTimer, withExtraMinute } from '@/lib/timers/timer';

import { singleTap } from './single-tap';

/** Leaves the header, and with it Back, free. */
const BELOW_HEADER = 70;

/** Shows what has rung until it is answered. */
export function RingBanner({ ids }: { ids: string[] }): ReactNode {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  const { timers } = useRecords();
  const { stopRinging } = useTimerWatcher();
  const labels = useStore(timers, (all) =>
    all.flatMap(({ id, label }) => (ids.includes(id) ? label : [])).join(', '),
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(`Time is up: ${labels}`), [labels]);
  return (
    <Tinted hue={toolById('timers').hue}>
      <View
        style={[tw('pointer-events-box-none absolute inset-x-3 items-center'), { top: top + BELOW_HEADER }]}
      >
        <View
          role="alert"
          testID="ringing"
          style={tw('w-full max-w-[480px] gap-3 rounded-3xl bg-card p-4 shadow-lg')}
        >
          <View style={tw('flex-row items-center gap-3')}>
            <IconChip icon="alarm-outline" />
            <View style={tw('flex-1')}>
              <Text kind="title">Time is up</Text>
              <Text numberOfLines={2}>{labels}</Text>
            </View>
          </View>
          <View style={tw('flex-row gap-2')}>
            <Button
              label="+1 min"
              fill="outline"
              size="small"
              style={tw('flex-1')}
              onPress={singleTap(() => ids.forEach((id) => changeTimer(timers, id, withExtraMinute)))}
            />
            <Button label="Stop" size="small" style={tw('flex-1')} onPress={singleTap(stopRinging)} />
          </View>
        </View>
      </View>
    </Tinted>
  );
}
