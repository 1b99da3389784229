import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import type { TextKind } from '@/constants/typography';
import { useLook } from '@/context/look';

import type { Letter } from './morse';
import { SOS_LETTERS } from './patterns';
import type { FlashlightControl, Mode } from './useFlashlight';

const WHILE_ON: Record<Mode, string> = { Steady: 'On', SOS: 'SOS', Strobe: 'Flashing', Morse: 'Sending' };

/** The picture does not grow with the phone's text size. */
const ON_PICTURE = { tone: 'white', maxFontSizeMultiplier: 1.1 } as const;

function Signs({ letters }: { letters: Letter[] }): ReactNode {
  const { tw } = useLook();
  return letters.map(({ code }, place) => (
    <View key={place} style={tw('flex-row gap-1')}>
      {[...code].map((sign, index) => (
        <View key={index} style={tw('h-2 rounded-full bg-white', sign === '.' ? 'w-2' : 'w-6')} />
      ))}
    </View>
  ));
}

/** What the torch is doing, in words. It follows a message letter by letter, never flash by flash. */
export function Status({ control, kind }: { control: FlashlightControl; kind: TextKind }): ReactNode {
  const { tw } = useLook();
  const { lamp, isOn, message } = control;
  const mode = control.mode.value;
  const isReady = useStore(lamp, (state) => state.isReady);
  const place = useStore(lamp, (state) => (mode === 'Morse' ? state.letter : 0));
  const letter = isOn && mode === 'Morse' ? message.letters[place] : undefined;
  const doing = isReady ? WHILE_ON[mode] : 'Starting';
  return (
    <>
      <Text testID="readout" aria-live="polite" kind={kind} {...ON_PICTURE}>
        {isOn ? doing : 'Off'}
      </Text>
      <View style={tw('min-h-6 flex-row items-center gap-3')}>
        {mode === 'SOS' && <Signs letters={SOS_LETTERS} />}
        {letter && (
          <>
            <Text kind="title" {...ON_PICTURE}>
              {letter.character}
            </Text>
            <Signs letters={[letter]} />
            <Text kind="strong" tabular {...ON_PICTURE}>{`${place + 1} of ${message.letters.length}`}</Text>
          </>
        )}
      </View>
    </>
  );
}
