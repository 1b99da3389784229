import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { singleTap } from '@/components/timers/single-tap';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { formatDuration } from '@/lib/timers/digits';
import { LONGEST_SEC } from '@/lib/timers/timer';

import { pairsOf, secondsOf, withKey } from './keypad';
import { LabelField } from './LabelField';

const ERASE = 'Erase digit';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', ERASE],
];
const SYMBOLS = ['h', 'min', 's'];

function KeyedTime({ keyed }: { keyed: string }): ReactNode {
  const { tw } = useLook();
  const firstKeyedPair = SYMBOLS.length - Math.ceil(keyed.length / 2);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Time: ${formatDuration(secondsOf(keyed)) || 'none yet'}`}
      style={tw('grow flex-row items-center justify-center gap-3')}
    >
      {pairsOf(keyed).map((pair, index) => (
        <View key={SYMBOLS[index]} style={tw('flex-row items-baseline gap-0.5')}>
          <Text
            kind="display"
            tabular
            tone={index >= firstKeyedPair ? 'accent' : 'quiet'}
            maxFontSizeMultiplier={1}
          >
            {pair}
          </Text>
          <Text kind="heading" tone="quiet" maxFontSizeMultiplier={1.3}>
            {SYMBOLS[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The keypad for a timer of any length. */
export function TimerEntry({ onStart }: { onStart: (seconds: number, label: string) => void }): ReactNode {
  const { tw } = useLook();
  const [keyed, setKeyed] = useState('');
  const [label, setLabel] = useState('');
  const seconds = secondsOf(keyed);
  const press = (key: string): void =>
    setKeyed((before) => (key === ERASE ? before.slice(0, -1) : withKey(before, key)));
  return (
    <View style={tw('max-h-[680px] grow gap-2')}>
      <KeyedTime keyed={keyed} />
      {seconds > LONGEST_SEC && (
        <Text kind="small" tone="danger" centred aria-live="polite">
          {`The longest timer is ${formatDuration(LONGEST_SEC)}`}
        </Text>
      )}
      {KEY_ROWS.map((row) => (
        <View key={row[0]} style={tw('max-h-18 min-h-12 grow flex-row gap-2')}>
          {row.map((key) => (
            <Tappable
              key={key}
              label={key}
              style={tw('flex-1 items-center justify-center rounded-2xl border border-outline bg-card')}
              onPress={() => press(key)}
              onLongPress={key === ERASE ? () => setKeyed('') : undefined}
            >
              {key === ERASE ? <Icon name="backspace-outline" size={26} /> : <Text kind="figure">{key}</Text>}
            </Tappable>
          ))}
        </View>
      ))}
      <View style={tw('mt-1 flex-row items-end gap-2')}>
        <View style={tw('flex-1')}>
          <LabelField value={label} onChangeText={setLabel} />
        </View>
        <Button
          label="Start"
          icon="play"
          disabled={seconds === 0 || seconds > LONGEST_SEC}
          style={tw('min-h-[54px] min-w-32 px-3')}
          onPress={singleTap(() => onStart(seconds, label))}
        />
      </View>
    </View>
  );
}
