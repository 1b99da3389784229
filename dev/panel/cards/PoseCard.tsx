import type { ReactNode } from 'react';

import { Card } from '../parts/Card';
import { Chips } from '../parts/Chips';
import { MOST_TILT, TiltPad } from '../parts/TiltPad';
import { WorldSlider } from '../parts/WorldSlider';
import { usePhone, usePhoneState } from '../usePhone';

const RESTS = {
  Flat: { stand: 0, turn: 0 },
  'Bottom edge': { stand: 90, turn: 0 },
  'Top edge': { stand: 90, turn: 180 },
  'Left edge': { stand: 90, turn: 90 },
  'Right edge': { stand: 90, turn: -90 },
};

const TILT = { unit: '°', min: -MOST_TILT, max: MOST_TILT, decimals: 1 };

export function PoseCard(): ReactNode {
  const { setWorld } = usePhone();
  const { stand, turn } = usePhoneState((state) => state.world);
  return (
    <Card title="Pose" hint="Drag the dot towards the side to raise.">
      <div className="pose">
        <TiltPad />
        <Chips
          label="Resting on"
          options={RESTS}
          isChosen={(rest) => rest.stand === stand && rest.turn === turn}
          onChoose={(rest) => setWorld({ ...rest, pitch: 0, roll: 0 })}
        />
      </div>
      <WorldSlider label="Raise right" field="roll" {...TILT} />
      <WorldSlider label="Raise far side" field="pitch" {...TILT} />
      <WorldSlider label="Heading" field="heading" unit="°" min={0} max={359} />
    </Card>
  );
}
