import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Movable } from '@/components/drag/useMovable';
import { Readout } from '@/components/tool/Readout';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useCalibration } from '@/hooks/useCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { calibratedDetail, detailsFrom } from '@/lib/records/entry';

import { gapOf, type Markers } from './markers';
import { calibratedScale } from './scale';
import { lengthIn, type RulerUnit } from './units';
import { useScreen } from './useScreen';

export function LengthReadout({ unit, markers }: { unit: RulerUnit; markers: Movable<Markers> }): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const screen = useScreen();
  const isCalibrated = calibratedScale(screen, useCalibration('ruler').corrections) !== null;
  const uncalibratedTone = screen.isExact ? 'secondary' : 'warning';
  const { value, figure, aside } = lengthIn(unit, useStore(markers.live, gapOf), mark);
  const [whole, fraction] = figure.split(' ');

  useSaveButton(() => ({
    headline: `${figure} ${unit}`,
    value,
    unit,
    details: [...detailsFrom({ Decimal: unit === 'in' && aside }), calibratedDetail(isCalibrated)],
  }));

  return (
    <Card tinted style={tw('max-h-80 grow items-center justify-center gap-1 px-1')}>
      <Text kind="label">A to B</Text>
      <Readout value={figure} unit={unit}>
        <Text kind="display" centred tabular maxFontSizeMultiplier={1} style={tw('text-[54px]')}>
          {whole}
          {fraction ? <Text kind="value" maxFontSizeMultiplier={1} inline>{` ${fraction}`}</Text> : null}
        </Text>
        <Text kind="figure" tone="accentInk" centred style={tw('-mt-2')}>{` ${unit} `}</Text>
      </Readout>
      <Text kind="heading" tone="secondary" tabular style={tw('my-3')}>
        {aside}
      </Text>
      <Badge tone={isCalibrated ? 'good' : uncalibratedTone}>
        {isCalibrated ? 'Calibrated' : 'Not calibrated'}
      </Badge>
    </Card>
  );
}
