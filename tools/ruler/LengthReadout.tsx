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
import { calibratedDetail } from '@/lib/records/entry';

import { gapOf, type Markers } from './markers';
import { lengthIn, type RulerUnit } from './units';

export function LengthReadout({ unit, markers }: { unit: RulerUnit; markers: Movable<Markers> }): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { isCalibrated } = useCalibration('ruler');
  const { value, figure, aside } = lengthIn(unit, useStore(markers.live, gapOf), mark);

  useSaveButton(() => ({
    headline: `${figure} ${unit}`,
    value,
    unit,
    details: [calibratedDetail(isCalibrated)],
  }));

  return (
    <Card tinted style={tw('items-center gap-1 px-1')}>
      <Text kind="label">A to B</Text>
      <Readout kind="value" value={figure} unit={unit} />
      <Text kind="heading" tone="secondary" tabular style={tw('mb-2')}>
        {aside}
      </Text>
      <Badge tone={isCalibrated ? 'good' : 'secondary'}>
        {isCalibrated ? 'Calibrated' : 'Not calibrated'}
      </Badge>
    </Card>
  );
}
