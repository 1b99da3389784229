import type { ReactNode } from 'react';
import * as v from 'valibot';

import { LevelControls } from '@/components/level/LevelControls';
import { useLevel } from '@/components/level/useLevel';
import { NumberField } from '@/components/ui/NumberField';
import { PageBody } from '@/components/ui/Page';
import { Stage } from '@/components/ui/Stage';
import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { formatSpan, SPAN_RULES } from '@/lib/level/slope';
import { flatFaceOf, type Tilt, strayFromLevel, worstOf } from '@/lib/level/tilt';
import { defineChoicesPerSystem } from '@/lib/records/choices';
import { detailsFrom } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';

import { AXES, formatAxes, instructionFor } from './advice';
import { AxesReadout } from './AxesReadout';
import { Bullseye } from './Bullseye';

const SPANS = defineChoicesPerSystem('surface-level', v.object({ x: v.string(), y: v.string() }), () => ({
  x: '',
  y: '',
}));

export function SurfaceLevel(): ReactNode {
  const [system] = useSetting('unitSystem');
  const { read, mark } = useNumbers();
  const [typed, type] = useChoices(SPANS[system]);
  const level = useLevel({
    findFace: flatFaceOf,
    missOf: (tilt) => tilt,
    strayOf: (tilt) => strayFromLevel(worstOf(tilt)),
  });
  const rules = SPAN_RULES[system];
  const spans = { x: read(typed.x, rules), y: read(typed.y, rules) };
  const instructionAt = (tilt: Tilt): string | null => instructionFor(tilt, spans, system, mark);

  useSaveButton(() => {
    const reading = level.live.getState();
    return (
      reading && {
        headline: formatAxes(reading, mark),
        value: roundTo(reading.x, 1),
        value2: roundTo(reading.y, 1),
        unit: '°',
        details: [
          ...detailsFrom({
            Advice: instructionAt(reading),
            Width: formatSpan(spans.x, system, mark),
            Length: formatSpan(spans.y, system, mark),
          }),
          ...level.detailsOf(reading),
        ],
      }
    );
  });

  return (
    <PageBody>
      <Stage minHeight={220}>
        {({ width, height }) => <Bullseye size={Math.min(width, height, 560)} level={level} />}
      </Stage>
      <AxesReadout level={level} instructionAt={instructionAt} />
      <LevelControls level={level}>
        {AXES.map(({ axis, span, direction }) => (
          <NumberField
            key={axis}
            label={span}
            suffix={rules.unit}
            hint={`${direction}, to learn how far to raise it`}
            value={typed[axis]}
            amount={spans[axis]}
            onChangeText={(text) => type({ [axis]: text })}
          />
        ))}
      </LevelControls>
    </PageBody>
  );
}
