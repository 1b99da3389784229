import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Gauge } from '@/components/meter/Gauge';
import { History } from '@/components/meter/History';
import { useWords } from '@/components/meter/useWords';
import { Verdict } from '@/components/meter/Verdict';
import { Button, IconButton, Toggle } from '@/components/ui/Button';
import { PageBody } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useFontScale } from '@/hooks/useFontScale';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { readingOf, type Display } from '@/lib/meter/display';
import type { Vector } from '@/lib/vector';

import { AXES, axisDetail, CHANGE, CHANGE_WORDS, FIELD, FIELD_WORDS } from './field';
import { useField, type Field } from './useField';

function Axis({ axes, axis }: Pick<Field, 'axes'> & { axis: keyof Vector }): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  // Left to wrap by itself, large text would jump between one line and two.
  const gap = useFontScale() > 1.1 ? '\n' : '  ';
  const text = useStore(axes, (field) => {
    const { label, value } = axisDetail(field, axis, mark);
    return label + gap + value;
  });
  return (
    <Text kind="strong" tone="accentInk" centred tabular maxFontSizeMultiplier={1.5} style={tw('flex-1')}>
      {text}
    </Text>
  );
}

function Meaning({ field, display }: { field: Field; display: Display }): ReactNode {
  const { tw } = useLook();
  const words = useWords({ meter: field.meter, display }, field.isFinding ? CHANGE_WORDS : FIELD_WORDS);
  return (
    <Verdict words={words ?? 'Waiting for the sensor'}>
      <View
        testID="axes"
        style={tw(
          'mt-1.5 flex-row justify-center self-stretch rounded-2xl border border-accent/20 bg-accentWash px-1 py-[5px]',
        )}
      >
        {words === null ? (
          <Text kind="strong" tone="accentInk" centred style={tw('flex-1')}>
            Wave the phone in a figure of eight
          </Text>
        ) : (
          AXES.map((axis) => <Axis key={axis} axes={field.axes} axis={axis} />)
        )}
      </View>
    </Verdict>
  );
}

export function MagneticMeter(): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const field = useField();
  const { meter, isFinding, setFinding, ticks } = field;
  const display = isFinding ? CHANGE : FIELD;

  useSaveButton(() =>
    readingOf(meter.live.getState(), display, mark, [
      { label: 'Reading', value: isFinding ? 'Change from the background' : 'Whole field' },
      ...AXES.map((axis) => axisDetail(field.axes.getState(), axis, mark)),
    ]),
  );

  return (
    <PageBody>
      <Gauge meter={meter} display={display} />
      <Meaning field={field} display={display} />
      <History meter={meter} display={display}>
        <Toggle
          label="Find metal"
          icon="magnet-outline"
          size="medium"
          isOn={isFinding}
          onChange={setFinding}
          style={tw('grow')}
        />
        {isFinding ? (
          <>
            <IconButton
              role="switch"
              aria-checked={ticks}
              label="Ticks"
              icon={ticks ? 'volume-medium-outline' : 'volume-mute-outline'}
              round
              style={tw('h-12 w-12')}
              onPress={() => field.setTicks(!ticks)}
            />
            <Button
              label="Zero"
              icon="contract-outline"
              fill="soft"
              style={tw('grow')}
              onPress={() => setFinding(true)}
            />
          </>
        ) : (
          <Button label="Reset" icon="refresh" fill="soft" style={tw('grow')} onPress={meter.reset} />
        )}
      </History>
    </PageBody>
  );
}
