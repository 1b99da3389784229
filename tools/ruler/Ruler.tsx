import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import * as v from 'valibot';

import { useMovable } from '@/components/drag/useMovable';
import { Segments } from '@/components/ui/Segments';
import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { useCalibration } from '@/hooks/useCalibration';
import { useChoices } from '@/hooks/useChoices';
import { defineChoicesPerSystem } from '@/lib/records/choices';
import { finite } from '@/lib/records/fields';

import { Blade } from './Blade';
import { LengthReadout } from './LengthReadout';
import { MarkerNudgers } from './MarkerNudgers';
import { bothOnRule, FIRST_MARKERS, ruleOf } from './markers';
import { mmPerPointOn } from './scale';
import { USUAL_UNIT } from './units';
import { useScreen } from './useScreen';

const UNIT_OPTIONS = [
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'inches' },
] as const;

const CHOICES = defineChoicesPerSystem(
  'ruler',
  v.object({ unit: v.picklist(['cm', 'in']), a: finite, b: finite }),
  (system) => ({ unit: USUAL_UNIT[system], ...FIRST_MARKERS }),
);

function Measuring({ height, mmPerPoint }: { height: number; mmPerPoint: number }): ReactNode {
  const { tw } = useLook();
  const [system] = useSetting('unitSystem');
  const [{ unit, a, b }, choose] = useChoices(CHOICES[system]);
  const rule = ruleOf(unit, height, mmPerPoint);
  const markers = useMovable(bothOnRule({ a, b }, rule), choose);
  return (
    <View style={tw('absolute inset-0 flex-row')}>
      <Blade rule={rule} markers={markers} />
      <ScrollView
        alwaysBounceVertical={false}
        style={tw('flex-1')}
        contentContainerStyle={tw('w-full max-w-96 grow justify-center gap-4 self-center px-3 py-4')}
      >
        <LengthReadout unit={unit} markers={markers} />
        <Segments
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(chosen) => choose({ unit: chosen })}
        />
        <MarkerNudgers rule={rule} markers={markers} />
      </ScrollView>
    </View>
  );
}

export function Ruler(): ReactNode {
  const mmPerPoint = mmPerPointOn(useScreen(), useCalibration('ruler').corrections);
  // A rule of another length starts afresh, which brings the markers back within its reach.
  return (
    <Stage>
      {({ height }) => <Measuring key={height * mmPerPoint} height={height} mmPerPoint={mmPerPoint} />}
    </Stage>
  );
}
