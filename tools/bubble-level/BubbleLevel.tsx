import type { ReactNode } from 'react';

import { LevelControls } from '@/components/level/LevelControls';
import { useLevel } from '@/components/level/useLevel';
import { PageBody } from '@/components/ui/Page';
import { Stage } from '@/components/ui/Stage';
import { useSaveButton } from '@/hooks/useSaveButton';
import { faceOf, placeOf } from '@/lib/level/tilt';
import { detailsFrom } from '@/lib/records/entry';

import { AimOptions } from './AimOptions';
import { useAim } from './useAim';
import { Vials } from './Vials';

export function BubbleLevel(): ReactNode {
  const aim = useAim();
  const level = useLevel({ findFace: faceOf, missOf: aim.missOf, strayOf: aim.strayOf });

  useSaveButton(() => {
    const reading = level.live.getState();
    if (!reading) return null;
    const { value, unit, text } = aim.gradientAt(reading);
    const details = detailsFrom({
      Phone: `Resting ${placeOf(reading.face)}`,
      Advice: aim.instructionAt(reading),
      Length: aim.spanText,
      Target: aim.targetText,
    });
    return { headline: text, value, unit, details: [...details, ...level.detailsOf(reading)] };
  });

  return (
    <PageBody>
      <Stage minHeight={300}>{(size) => <Vials {...size} level={level} aim={aim} />}</Stage>
      <LevelControls level={level}>
        <AimOptions aim={aim} />
      </LevelControls>
    </PageBody>
  );
}
