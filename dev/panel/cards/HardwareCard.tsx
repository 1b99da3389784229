import type { ReactNode } from 'react';

import { HARDWARE_NAMES, type Hardware } from '@/constants/hardware';

import { ALL_HARDWARE, isFitted } from '../../phone/hardware';
import { Card } from '../parts/Card';
import { Switch } from '../parts/Switch';
import { usePhone, usePhoneState } from '../usePhone';

export function HardwareCard({ onRestart }: { onRestart: () => void }): ReactNode {
  const { store } = usePhone();
  const missing = usePhoneState((state) => state.missing);

  const change = (name: Hardware, isOn: boolean): void => {
    store.setState({
      missing: isOn ? missing.filter((other) => isFitted([other], name)) : [...missing, name],
    });
    onRestart();
  };

  return (
    <Card title="Hardware" hint="The app looks for hardware at launch, so a change restarts it.">
      <div className="pair">
        {ALL_HARDWARE.map((name) => (
          <Switch
            key={name}
            label={HARDWARE_NAMES[name]}
            isOn={isFitted(missing, name)}
            onChange={(isOn) => change(name, isOn)}
          />
        ))}
      </div>
    </Card>
  );
}
