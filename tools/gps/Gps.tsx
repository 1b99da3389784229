import type { ReactNode } from 'react';
import * as v from 'valibot';

import { SignalNotice } from '@/components/location/SignalNotice';
import { PageBody } from '@/components/ui/Page';
import { Stage } from '@/components/ui/Stage';
import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useFontScale } from '@/hooks/useFontScale';
import { useLocation } from '@/hooks/useLocation';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { defineChoicesPerSystem } from '@/lib/records/choices';

import { Notations } from './Notations';
import { PositionCard } from './PositionCard';
import { readingOf, SPEED_UNITS } from './reading';
import { Speedometer } from './Speedometer';

const CHOICES = defineChoicesPerSystem(
  'gps',
  v.object({ unit: v.picklist(SPEED_UNITS) }),
  (system) => ({ unit: system === 'metric' ? 'km/h' : 'mph' }) as const,
);

export function Gps(): ReactNode {
  const [system] = useSetting('unitSystem');
  const [{ unit }, choose] = useChoices(CHOICES[system]);
  const { mark } = useNumbers();
  const fontScale = useFontScale();
  const locator = useLocation();
  const { signal } = locator;
  useSaveButton(() => readingOf(signal.getState(), unit, system, mark));
  return (
    <PageBody>
      <SignalNotice locator={locator} />
      <PositionCard signal={signal} />
      <Notations signal={signal} />
      <Stage minHeight={76 * fontScale}>
        {(size) => (
          <Speedometer {...size} signal={signal} unit={unit} onUnit={(next) => choose({ unit: next })} />
        )}
      </Stage>
    </PageBody>
  );
}
