import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { FASTEST_BPM, SLOWEST_BPM } from '@/lib/records/time';

import { tappedTempo, withTap } from './tempo';

type Props = { onChange: (bpm: number) => void };

function TypingSheet({ onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const amount = useNumbers().read(text.replace(/bpm\s*$/i, ''), {
    whole: true,
    min: SLOWEST_BPM,
    max: FASTEST_BPM,
  });
  return (
    <Sheet title="Type a tempo" onClose={onClose}>
      {(close) => {
        const submit = (): void => {
          if (amount.kind !== 'value') return;
          onChange(amount.value);
          close();
        };
        return (
          <>
            <NumberField
              autoFocus
              label="Beats per minute"
              suffix="BPM"
              hint={`From ${SLOWEST_BPM} to ${FASTEST_BPM}`}
              value={text}
              amount={amount}
              onChangeText={setText}
              onSubmitEditing={submit}
            />
            <Button label="Set tempo" disabled={amount.kind !== 'value'} onPress={submit} />
          </>
        );
      }}
    </Sheet>
  );
}

/** Sets the tempo outright, by tapping along or by typing. */
export function TempoEntry({ onChange }: Props): ReactNode {
  const { tw } = useLook();
  const tapTimes = useRef<number[]>([]);
  const [isTyping, setIsTyping] = useState(false);

  function tap(): void {
    tapTimes.current = withTap(tapTimes.current, performance.now());
    const bpm = tappedTempo(tapTimes.current);
    if (bpm !== null) onChange(bpm);
  }

  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      <Button label="Tap tempo" icon="hand-left-outline" fill="soft" style={tw('grow-[9]')} onPress={tap} />
      <Button
        label="Type"
        icon="keypad-outline"
        fill="outline"
        style={tw('grow')}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && <TypingSheet onChange={onChange} onClose={() => setIsTyping(false)} />}
    </View>
  );
}
