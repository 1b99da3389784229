import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import type { Close } from '@/components/ui/Overlay';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { useSetting } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import type { Watchable } from '@/lib/watchable';

import type { Air, References } from './height';
import { formatPressure } from './reading';
import { seaLevelFor, SETTING_UNITS, type Known } from './setting';

const OPTIONS = [
  { value: 'height', label: 'Known height' },
  { value: 'pressure', label: 'Sea-level pressure' },
] as const;

const FIELDS = {
  height: { label: 'Height here', hint: 'Above sea level, from a map or a sign' },
  pressure: { label: 'Pressure at sea level', hint: 'From a local weather report. Pilots call it QNH' },
};

type SeaLevel = References['seaLevel'];
type Props = { air: Watchable<Air | null>; seaLevel: SeaLevel; onSet: (seaLevel: SeaLevel) => void };

export function SetAltitude({ air, seaLevel, onSet }: Props): ReactNode {
  const { read, mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const [isOpen, setIsOpen] = useState(false);
  const [known, setKnown] = useState<Known>('height');
  const [typed, setTyped] = useState({ height: '', pressure: '' });
  const [problem, setProblem] = useState<string | null>(null);
  const unit = SETTING_UNITS[known][system];
  const amount = read(typed[known], { unit });

  function apply(close: Close): void {
    const here = air.getState();
    if (!here) return;
    const hPa = seaLevelFor(amount, unit, here.hPa);
    if (typeof hPa === 'string') setProblem(hPa);
    else close(() => onSet({ hPa, at: here.at }));
  }

  return (
    <>
      <Button
        label="Set altitude"
        icon="options-outline"
        fill="outline"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Set altitude" onClose={() => setIsOpen(false)}>
          {(close) => (
            <>
              <Segments
                label="Set from"
                options={OPTIONS}
                value={known}
                onChange={(next) => {
                  setKnown(next);
                  setProblem(null);
                }}
              />
              <NumberField
                {...FIELDS[known]}
                suffix={unit}
                value={typed[known]}
                amount={amount}
                problem={problem}
                onChangeText={(text) => {
                  setTyped({ ...typed, [known]: text });
                  setProblem(null);
                }}
                onSubmitEditing={() => apply(close)}
              />
              <Button label="Set" onPress={() => apply(close)} />
              {seaLevel && (
                <Button
                  label={`Clear the setting of ${formatPressure(seaLevel.hPa, mark)}`}
                  fill="plain"
                  size="small"
                  onPress={() => close(() => onSet(null))}
                />
              )}
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
