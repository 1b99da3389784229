import type { ReactNode } from 'react';

import { PageBody } from '@/components/ui/Page';
import { Stage } from '@/components/ui/Stage';
import { useCalibration } from '@/hooks/useCalibration';
import { useFontScale } from '@/hooks/useFontScale';
import { useSaveButton } from '@/hooks/useSaveButton';
import { formatBearing } from '@/lib/bearing';
import { calibratedDetail, detailsFrom } from '@/lib/records/entry';

import { Controls } from './Controls';
import { Dial } from './Dial';
import { Figures, formatStrength, HeadingReadout, POINTERS } from './Readings';
import { useCompass } from './useCompass';

export function Compass(): ReactNode {
  const compass = useCompass();
  const { isCalibrated } = useCalibration('compass');
  const { live, north, locked } = compass;
  const smallestDial = 220 * Math.min(useFontScale(), 1.3);

  useSaveButton(() => {
    const reading = live.getState();
    const value = compass.heading();
    if (!reading || value === null) return null;
    const details = detailsFrom({
      'Measured from': north.name,
      Declination: north.declinationText,
      'Pointed with': POINTERS[reading.pointer],
      Field: formatStrength(reading.strength) + (reading.isDisturbed ? ', disturbed' : ''),
      'Locked bearing': locked !== null && formatBearing(locked),
    });
    return {
      headline: formatBearing(value),
      value,
      unit: '°',
      details: [...details, calibratedDetail(isCalibrated)],
    };
  });

  return (
    <PageBody>
      <HeadingReadout compass={compass} />
      <Stage minHeight={smallestDial}>
        {({ width, height }) => <Dial size={Math.min(width, height, 560)} compass={compass} />}
      </Stage>
      <Figures compass={compass} />
      <Controls compass={compass} />
    </PageBody>
  );
}
