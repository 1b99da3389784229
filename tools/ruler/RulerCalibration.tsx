import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useMovable } from '@/components/drag/useMovable';
import { GuidedCalibration, Outcome } from '@/components/tool/GuidedCalibration';
import { useKeyTarget } from '@/components/ui/ExtraKeys';
import { NumberField } from '@/components/ui/NumberField';
import { Segments } from '@/components/ui/Segments';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { useCalibration } from '@/hooks/useCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import type { CalibrationOutcome } from '@/lib/records/calibration';
import { convert } from '@/lib/units';

import { BankCard } from './BankCard';
import { Blade } from './Blade';
import { MarkerNudgers } from './MarkerNudgers';
import { bothOnRule, FIRST_MARKERS, gapOf, ruleOf, type Markers } from './markers';
import { calibrateByCard, calibrateRuler, mmPerPointOn } from './scale';
import { USUAL_UNIT } from './units';
import { useScreen } from './useScreen';

const METHODS = [
  { value: 'card', label: 'Card' },
  { value: 'typed', label: 'Other' },
] as const;

const STEPS = {
  card: ['Lay a bank card on the ticks.', 'Drag A and B to its sides, and save.'],
  typed: ['Type the length of something flat.', 'Drag A and B to its ends, and save.'],
};

/** About as much of the window as can be in sight at once. */
const RULE_SHARE = 0.75;

export function RulerCalibration(): ReactNode {
  const { tw } = useLook();
  const { read, mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const { corrections } = useCalibration('ruler');
  const screen = useScreen();
  const height = Math.round(useWindowDimensions().height * RULE_SHARE);
  const rule = ruleOf(USUAL_UNIT[system], height, mmPerPointOn(screen, corrections));

  const [method, setMethod] = useState<keyof typeof STEPS>('card');
  const [text, setText] = useState('');
  const [placed, setPlaced] = useState<Markers | null>(null);
  const markers = useMovable(bothOnRule(FIRST_MARKERS, rule), setPlaced);

  const unit = system === 'imperial' ? 'in' : 'mm';
  const typed = read(text, { unit, sign: 'positive' });

  function findOutcome(): CalibrationOutcome | null {
    if (!placed) return null;
    if (method === 'card') return calibrateByCard(gapOf(placed), screen, corrections, mark);
    if (typed.kind !== 'value') return null;
    const comparison = { known: typed.value, read: convert(gapOf(placed), 'mm', unit), unit } as const;
    return calibrateRuler(comparison, screen, corrections, mark);
  }

  const outcome = findOutcome();
  // Under the rule the outcome would hide marker B, but beside it the keyboard would hide the outcome.
  const isTyping = useStore(useKeyTarget(), Boolean);

  return (
    <GuidedCalibration
      storedAs="ruler"
      steps={STEPS[method]}
      currentStep={(method === 'card' ? placed : typed.kind === 'value') ? 1 : 0}
      outcome={outcome}
      placesOutcome={!isTyping}
    >
      <View style={tw('-ml-4 flex-row gap-3')}>
        <Blade rule={rule} markers={markers} />
        <View style={tw('max-w-80 flex-1 gap-3')}>
          {/* Beside the rule, as above it a small phone would have no room for the card. */}
          <Segments label="Reference" options={METHODS} value={method} onChange={setMethod} />
          {method === 'typed' && (
            <NumberField
              label="True length"
              suffix={unit}
              hint={text === '' ? 'The longer, the better' : undefined}
              value={text}
              amount={typed}
              onChangeText={setText}
            />
          )}
          <MarkerNudgers rule={rule} markers={markers} />
          {outcome && !isTyping ? <Outcome outcome={outcome} /> : method === 'card' && <BankCard />}
        </View>
      </View>
    </GuidedCalibration>
  );
}
