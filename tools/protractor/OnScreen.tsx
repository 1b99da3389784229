import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useMovable } from '@/components/drag/useMovable';
import { useChoices } from '@/hooks/useChoices';
import { defineChoices } from '@/lib/records/choices';
import { between } from '@/lib/records/fields';

import { AngleReadout } from './AngleReadout';
import { ArmHandles } from './Arms';
import { Dial } from './Dial';
import { FIRST_FIGURE } from './geometry';
import { Nudgers } from './Nudgers';

const ARMS = defineChoices(
  'protractor.arms',
  v.object({ a: between(0, 360), b: between(0, 360) }),
  FIRST_FIGURE,
);

export function OnScreen(): ReactNode {
  const [arms, remember] = useChoices(ARMS);
  const figure = useMovable({ ...FIRST_FIGURE, ...arms }, ({ a, b }) => remember({ a, b }));
  return (
    <>
      <Dial figure={figure}>{(board) => <ArmHandles figure={figure} board={board} />}</Dial>
      <AngleReadout figure={figure} mode="screen" />
      <Nudgers figure={figure} />
    </>
  );
}
