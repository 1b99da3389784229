import type { ReactNode } from 'react';
import * as v from 'valibot';

import { CrashBoundary } from '@/components/tool/CrashBoundary';
import { PageBody } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useChoices } from '@/hooks/useChoices';
import { defineChoices } from '@/lib/records/choices';

import { ByTilt } from './ByTilt';
import { OnScreen } from './OnScreen';
import { OverCamera } from './OverCamera';
import { MODE_NAMES, MODES } from './reading';

const CHOICES = defineChoices('protractor', v.object({ mode: v.picklist(MODES) }), { mode: 'screen' });
const OPTIONS = MODES.map((value) => ({ value, label: MODE_NAMES[value] }));
const BODIES = { screen: OnScreen, camera: OverCamera, tilt: ByTilt };

export function Protractor(): ReactNode {
  const [{ mode }, choose] = useChoices(CHOICES);
  const Body = BODIES[mode];
  return (
    <PageBody>
      <Segments label="Mode" options={OPTIONS} value={mode} onChange={(chosen) => choose({ mode: chosen })} />
      {/* A sensor that fails costs only its own mode. */}
      <CrashBoundary key={mode}>
        <Body />
      </CrashBoundary>
    </PageBody>
  );
}
