import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Movable } from '@/components/drag/useMovable';
import { Readout } from '@/components/tool/Readout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import type { Reading } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';

import { wedgeOf, type Figure } from './geometry';
import { MODE_NAMES, readAngle, type Mode } from './reading';

type Props = {
  figure: Movable<Figure>;
  mode: Mode;
  isBlank?: boolean;
  pictureOf?: () => Pick<Reading, 'pictureUri' | 'pictureAngle'> | null;
};

export function AngleReadout({ figure, mode, isBlank, pictureOf }: Props): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  // Rounded first, so that the angle and its supplement add up to 180 as shown.
  const value = useStore(figure.live, (now) => roundTo(wedgeOf(now).sweep, 1));
  const reading = isBlank ? null : readAngle(value, mode, mark);
  const others = [
    { label: 'Supplement', value: reading?.supplement ?? '–' },
    { label: 'Mitre saw', value: reading?.mitre ?? '–' },
  ];

  useSaveButton(
    () =>
      reading && {
        ...reading.saved,
        unit: '°',
        ...pictureOf?.(),
        details: [...others, { label: 'Mode', value: MODE_NAMES[mode] }],
      },
  );

  return (
    <Card tinted style={tw('flex-row items-center gap-0 py-1.5 pl-0 pr-4')}>
      <View style={tw('flex-1')}>
        <Readout value={reading && reading.angle}>
          <Text kind="display" centred tabular maxFontSizeMultiplier={1} style={tw('text-[54px]')}>
            {reading?.angle ?? '–'}
          </Text>
        </Readout>
      </View>
      <View style={tw('gap-0.5 border-l border-accent/19 pl-3')}>
        {others.map((other) => (
          <View key={other.label} accessible>
            <Text kind="small" tone="quiet" maxFontSizeMultiplier={1.2}>
              {other.label}
            </Text>
            <Text kind="heading" tabular maxFontSizeMultiplier={1.5}>
              {other.value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
