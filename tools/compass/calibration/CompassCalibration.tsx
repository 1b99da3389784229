import { useState, type ReactNode } from 'react';

import { Segments } from '@/components/ui/Segments';

import { FigureEight } from './FigureEight';
import { KnownHeading } from './KnownHeading';

const METHODS = [
  { value: 'sweep', label: 'Figure 8' },
  { value: 'heading', label: 'Known heading' },
] as const;

export function CompassCalibration(): ReactNode {
  const [method, setMethod] = useState<'sweep' | 'heading'>('sweep');
  const methods = <Segments label="Method" options={METHODS} value={method} onChange={setMethod} />;
  return method === 'sweep' ? <FigureEight methods={methods} /> : <KnownHeading methods={methods} />;
}
