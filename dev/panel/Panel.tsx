import type { ReactNode } from 'react';

import type { PhoneControls } from '../phone/controls';
import { HardwareCard } from './cards/HardwareCard';
import { PermissionsCard } from './cards/PermissionsCard';
import { PlaceCard } from './cards/PlaceCard';
import { PoseCard } from './cards/PoseCard';
import { ReplayCard } from './cards/ReplayCard';
import { SurroundingsCard } from './cards/SurroundingsCard';
import { SystemCard } from './cards/SystemCard';
import { TextSizeCard } from './cards/TextSizeCard';
import { Status } from './Status';
import { PhoneContext } from './usePhone';

type Props = { phone: PhoneControls; onRestart: () => void; onClose?: () => void };

export function Panel({ phone, onRestart, onClose }: Props): ReactNode {
  return (
    <PhoneContext value={phone}>
      <div className="panel">
        <div className="heading">
          <h1>Simulated phone</h1>
          {onClose ? (
            <button onClick={onClose}>Close</button>
          ) : (
            <button onClick={onRestart}>Restart the app</button>
          )}
        </div>
        <Status />
        <div className="scroller">
          <div className="cards">
            <PoseCard />
            <SurroundingsCard />
            <ReplayCard />
            <PlaceCard />
            <TextSizeCard onRestart={onRestart} />
            <SystemCard />
            <PermissionsCard />
            <HardwareCard onRestart={onRestart} />
          </div>
        </div>
      </div>
    </PhoneContext>
  );
}
