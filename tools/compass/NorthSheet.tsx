import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { useHardware } from '@/context/device';
import type { Fix } from '@/lib/device/location';
import { roundTo } from '@/lib/rounding';

import { Locating } from './Locating';
import type { North } from './useNorth';

const NORTHS = [
  { value: 'magnetic', label: 'Magnetic north' },
  { value: 'true', label: 'True north' },
] as const;

export function NorthSheet({ north, onClose }: { north: North; onClose: () => void }): ReactNode {
  const canLocate = useHardware().has('location');
  const [isLocating, setIsLocating] = useState(false);
  const { choices, choose, typedAmount, declinationText } = north;
  const source = typedAmount.kind === 'value' ? 'as typed' : 'at the place you set';

  function setPlace({ lat, lon }: Fix): void {
    // Declination barely changes in 10 km, so no exact position is kept.
    choose({ wanted: 'true', typed: '', place: { lat: roundTo(lat, 1), lon: roundTo(lon, 1) } });
    setIsLocating(false);
  }

  return (
    <Sheet title="Which north" onClose={onClose}>
      <Segments
        label="North"
        options={NORTHS}
        value={choices.wanted}
        onChange={(wanted) => choose({ wanted })}
      />
      {declinationText ? (
        <Notice kind="good">{`Declination is ${declinationText}, ${source}. Set it again after a long journey.`}</Notice>
      ) : (
        <Notice kind={choices.wanted === 'true' ? 'warning' : 'info'}>
          Maps use true north. The compass shows magnetic north until it knows the angle between the two,
          called the declination.
        </Notice>
      )}
      {canLocate && (
        <Button
          label={isLocating ? 'Cancel' : 'Use my location'}
          icon={isLocating ? 'close' : 'location-outline'}
          fill={isLocating ? 'outline' : 'soft'}
          onPress={() => setIsLocating(!isLocating)}
        />
      )}
      {isLocating && <Locating onFix={setPlace} />}
      <NumberField
        label="Declination"
        suffix="°"
        hint="From a map’s margin, such as 3 W. West is negative"
        value={choices.typed}
        amount={typedAmount}
        onChangeText={(typed) => {
          choose({ wanted: 'true', typed });
          setIsLocating(false);
        }}
      />
    </Sheet>
  );
}
