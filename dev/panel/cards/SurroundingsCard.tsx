import type { ReactNode } from 'react';

import { Card } from '../parts/Card';
import { WorldSlider } from '../parts/WorldSlider';

export function SurroundingsCard(): ReactNode {
  return (
    <Card title="Surroundings">
      <WorldSlider label="Nearby magnet" field="magnetMicroteslas" unit=" µT" min={0} max={400} />
      <WorldSlider label="Sound level" field="soundDb" unit=" dB" min={20} max={94} />
      <WorldSlider label="Light" field="lux" unit=" lx" min={1} max={100_000} isLogarithmic />
      <WorldSlider label="Pressure" field="hPa" unit=" hPa" min={700} max={1060} decimals={1} />
    </Card>
  );
}
