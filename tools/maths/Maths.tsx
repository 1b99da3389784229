import type { ReactNode } from 'react';

import { Calculators } from '@/components/calculator/Calculators';

import { MATHS } from './calculators';

export function Maths(): ReactNode {
  return <Calculators tool="maths" calculators={MATHS} />;
}
