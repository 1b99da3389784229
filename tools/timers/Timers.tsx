import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { COLUMN, PageBody } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { formatDuration } from '@/lib/timers/digits';
import { newTimer, restarted, withTimer } from '@/lib/timers/timer';

import { AlarmNotice } from './AlarmNotice';
import { TimerButtons } from './TimerButtons';
import { TimerEntry } from './TimerEntry';
import { LargeFace, SmallFace } from './TimerFace';

const PRESET_MINUTES = [1, 2, 3, 5, 10, 15, 30, 60];

export function Timers(): ReactNode {
  const { tw } = useLook();
  const { newId } = useDevice();
  const { timers } = useRecords();
  const all = useStore(timers);
  const [showsKeypad, setShowsKeypad] = useState(false);
  const start = (seconds: number, label?: string): void =>
    void timers.update((others) =>
      withTimer(others, restarted(newTimer(newId(), seconds, label), Date.now())),
    );

  return (
    <>
      <PageBody>
        <View style={tw('gap-2')}>
          <SectionLabel>Start in one tap</SectionLabel>
          <View style={tw('flex-row flex-wrap gap-2')}>
            {PRESET_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                label={formatDuration(minutes * 60)}
                fill="soft"
                size="small"
                style={tw('min-w-[22%] grow px-1')}
                onPress={() => start(minutes * 60)}
              />
            ))}
          </View>
        </View>
        <AlarmNotice />
        {all.length === 0 && <TimerEntry onStart={start} />}
        {all.map((timer, index) => (
          <Card key={timer.id} testID="timer" style={tw('rounded-3xl', all.length === 1 && 'grow')}>
            {all.length === 1 ? (
              <LargeFace timer={timer} />
            ) : (
              <SmallFace timer={timer} isFirst={index === 0} />
            )}
            <TimerButtons timer={timer} />
          </Card>
        ))}
      </PageBody>
      {all.length > 0 && (
        <View style={tw('border-t border-outline')}>
          <View style={tw(COLUMN, 'px-4 py-3')}>
            <Button label="New timer" icon="keypad" onPress={() => setShowsKeypad(true)} />
          </View>
        </View>
      )}
      {showsKeypad && (
        <Sheet title="New timer" onClose={() => setShowsKeypad(false)}>
          {(close) => <TimerEntry onStart={(seconds, label) => close(() => start(seconds, label))} />}
        </Sheet>
      )}
    </>
  );
}
