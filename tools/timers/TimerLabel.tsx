import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import type { Timer } from '@/lib/records/time';
import { changeTimer, renamed } from '@/lib/timers/timer';

import { LabelField } from './LabelField';

/** A timer's label, which a tap edits. However the sheet is closed, what was typed is kept. */
export function TimerLabel({ timer: { id, label } }: { timer: Timer }): ReactNode {
  const { tw } = useLook();
  const { timers } = useRecords();
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <>
      <Tappable
        label={`Rename ${label}`}
        style={tw('-my-2 max-w-full flex-row items-center gap-1.5')}
        onPress={() => setDraft(label)}
      >
        <Text kind="heading" numberOfLines={1} style={tw('shrink')}>
          {label}
        </Text>
        <Icon name="pencil" size={14} tone="quiet" />
      </Tappable>
      {draft !== null && (
        <Sheet
          title="Rename timer"
          onClose={() => {
            changeTimer(timers, id, (timer) => renamed(timer, draft));
            setDraft(null);
          }}
        >
          {(close) => (
            <>
              <LabelField
                autoFocus
                selectTextOnFocus
                value={draft}
                onChangeText={setDraft}
                onSubmitEditing={() => close()}
              />
              <Button label="Rename" onPress={() => close()} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
