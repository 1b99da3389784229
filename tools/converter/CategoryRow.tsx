import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';
import { CATEGORIES, type CategoryId } from '@/lib/units';

const ICONS: Record<CategoryId, IconName> = {
  length: 'resize-outline',
  area: 'square-outline',
  volume: 'beaker-outline',
  mass: 'barbell-outline',
  temperature: 'thermometer-outline',
  speed: 'speedometer-outline',
  time: 'time-outline',
  pressure: 'contract-outline',
  energy: 'flame-outline',
  power: 'flash-outline',
  'fuel-economy': 'car-outline',
  angle: 'protractor',
  torque: 'build-outline',
  force: 'hammer-outline',
  flow: 'water-outline',
  density: 'cube-outline',
  'data-size': 'server-outline',
  'data-rate': 'wifi-outline',
  frequency: 'pulse-outline',
  acceleration: 'rocket-outline',
  illuminance: 'sunny-outline',
  'magnetic-field': 'magnet-outline',
};

const OPTIONS = CATEGORIES.map(({ id, name }) => ({ value: id, label: name, icon: ICONS[id] }));
const CHIPS_IN_SIGHT = 4;

type Props = {
  value: CategoryId;
  /** False leaves out the chips beyond a phone's edge. */
  isWhole: boolean;
  onChange: (category: CategoryId) => void;
};

export function CategoryRow({ value, isWhole, onChange }: Props): ReactNode {
  const { tw } = useLook();
  const [showsAll, setShowsAll] = useState(false);
  // A category that was chosen elsewhere mounts the row again, which scrolls its chip into sight.
  const [row, setRow] = useState({ key: 0, value });
  if (row.value !== value) setRow({ key: row.key + 1, value });
  const place = OPTIONS.findIndex((option) => option.value === value);

  return (
    <View style={tw('flex-row items-center gap-2')}>
      <View style={tw('-ml-4 flex-1 px-4')}>
        <Chips
          key={row.key}
          label="Category"
          options={isWhole ? OPTIONS : OPTIONS.slice(0, place + CHIPS_IN_SIGHT)}
          value={value}
          onChange={(category) => {
            setRow({ key: row.key, value: category });
            onChange(category);
          }}
        />
      </View>
      <IconButton label="All categories" icon="grid-outline" onPress={() => setShowsAll(true)} />
      {showsAll && (
        <Sheet title="All categories" onClose={() => setShowsAll(false)}>
          {(close) => (
            <Chips
              wrap
              label="Category"
              options={OPTIONS}
              value={value}
              onChange={(category) => {
                onChange(category);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}
