import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Toggle } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useFontScale } from '@/hooks/useFontScale';
import { MAX_STROBE_HZ } from '@/lib/records/settings';
import { countOf } from '@/lib/words';

import type { Letter } from './morse';
import { morseOf, secondsOf } from './patterns';
import type { FlashlightControl } from './useFlashlight';

/** About twenty minutes of sending. */
const LONGEST_MESSAGE = 500;

function sendingTimeOf(letters: Letter[]): string {
  if (letters.length === 0) return 'Letters, numbers and punctuation';
  const seconds = Math.ceil(secondsOf(morseOf(letters, false)));
  return `Takes about ${seconds < 100 ? countOf(seconds, 'second') : countOf(Math.round(seconds / 60), 'minute')}`;
}

function NamedSlider(slider: Omit<ComponentProps<typeof Slider>, 'min' | 'step'>): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-0.5')}>
      <View style={tw('flex-row flex-wrap items-center justify-between')}>
        <Text kind="label">{slider.label}</Text>
        <Text kind="strong" tabular>
          {slider.spoken}
        </Text>
      </View>
      <Slider min={1} step={1} {...slider} />
    </View>
  );
}

/** Whatever can be set in the chosen mode, on this torch. */
export function Adjustments({ control }: { control: FlashlightControl }): ReactNode {
  const { tw } = useLook();
  const dims = useDevice().torch.isIntensitySupported();
  const { level, hz, text, repeats, message, start } = control;
  const isTextLarge = useFontScale() > 1.3;
  const mode = control.mode.value;
  if (!dims && mode !== 'Strobe' && mode !== 'Morse') return null;
  const repeat = <Toggle label="Repeat" icon="repeat" isOn={repeats.value} onChange={repeats.onChange} />;
  return (
    <Card style={tw('gap-2 p-3')}>
      {mode === 'Morse' && (
        <Field
          label="Message"
          placeholder="Such as NEED HELP"
          value={text.value}
          maxLength={LONGEST_MESSAGE}
          autoCorrect={false}
          enterKeyHint="send"
          hint={sendingTimeOf(message.letters)}
          problem={message.problem}
          onChangeText={text.onChange}
          onSubmitEditing={start}
          accessory={!isTextLarge && repeat}
        />
      )}
      {mode === 'Morse' && isTextLarge && repeat}
      {mode === 'Strobe' && (
        <NamedSlider
          label="Rate"
          spoken={`${countOf(hz.value, 'flash', 'flashes')} a second`}
          max={MAX_STROBE_HZ}
          {...hz}
        />
      )}
      {dims && (
        <NamedSlider
          label="Intensity"
          spoken={`${level.value} of ${level.max}`}
          nudge={Math.ceil(level.max / 10)}
          {...level}
        />
      )}
    </Card>
  );
}
