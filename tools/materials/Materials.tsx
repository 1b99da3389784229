import type { ReactNode } from 'react';

import { Calculators } from '@/components/calculator/Calculators';

import { MATERIALS } from './calculators';

export function Materials(): ReactNode {
  return <Calculators tool="materials" calculators={MATERIALS} />;
}
