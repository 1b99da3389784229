import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { COLUMN } from '@/components/ui/column';
import { PageBody } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useFontScale } from '@/hooks/useFontScale';
import { newTimer, restarted, withTimer } from '@/lib/timers/timer';

import { AlarmNotice } from './AlarmNotice';
import { Presets } from './Presets';
import { TimerButtons } from './TimerButtons';
import { TimerEntry } from './TimerEntry';
import { LargeFace, SmallFace } from './TimerFace';

/** What the longest preset needs at the usual text size. */
const PRESET_WIDTH = 52;

export function Timers(): ReactNode {
  const { tw } = useLook();
  const fontScale = useFontScale();
  const { newId } = useDevice();
  const { timers } = useRecords();
  const all = useStore(timers);
  const [showsKeypad, setShowsKeypad] = useState(false);
  const list = useRef<ScrollView>(null);

  function start(seconds: number, label?: string): void {
    void timers.update((others) =>
      withTimer(others, restarted(newTimer(newId(), seconds, label), Date.now())),
    );
    list.current?.scrollTo({ y: 0 });
  }

  if (all.length === 0) {
    return (
      <PageBody contentContainerStyle={tw('max-w-[520px] justify-center gap-2')}>
        <SectionLabel>Start in one tap</SectionLabel>
        <View style={tw('flex-row flex-wrap gap-2')}>
          <Presets
            style={[tw('w-[22%] grow px-1'), { minWidth: PRESET_WIDTH * fontScale }]}
            onStart={start}
          />
        </View>
        <TimerEntry onStart={start} />
      </PageBody>
    );
  }

  const isAlone = all.length === 1;
  return (
    <>
      <PageBody ref={list}>
        <AlarmNotice />
        {all.map((timer, index) => (
          <Card key={timer.id} testID="timer" style={tw('rounded-3xl', isAlone && 'grow')}>
            {isAlone ? <LargeFace timer={timer} /> : <SmallFace timer={timer} isFirst={index === 0} />}
            <TimerButtons timer={timer} />
          </Card>
        ))}
      </PageBody>
      <View style={tw('border-t border-outline')}>
        <View style={tw(COLUMN, 'flex-row items-center gap-2 py-3 pl-4')}>
          <Button label="New timer" icon="keypad" size="small" onPress={() => setShowsKeypad(true)} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={tw('gap-2 pr-4')}
          >
            <Presets style={tw('min-w-21')} onStart={start} />
          </ScrollView>
        </View>
      </View>
      {showsKeypad && (
        <Sheet title="New timer" onClose={() => setShowsKeypad(false)}>
          {(close) => <TimerEntry onStart={(seconds, label) => close(() => start(seconds, label))} />}
        </Sheet>
      )}
    </>
  );
}
