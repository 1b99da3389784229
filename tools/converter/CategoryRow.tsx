import type { ReactNode } from 'react';

import { ManyChips } from '@/components/ui/ManyChips';
import type { IconName } from '@/constants/icons';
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

export function CategoryRow(props: {
  value: CategoryId;
  onChange: (category: CategoryId) => void;
}): ReactNode {
  return <ManyChips title="All categories" label="Category" options={OPTIONS} {...props} />;
}
