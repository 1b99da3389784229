import { useEffect, useRef, type ReactNode } from 'react';

import type { Permission } from '@/constants/hardware';

import { PERMISSIONS } from '../../phone/state';
import { Card } from '../parts/Card';
import { Switch } from '../parts/Switch';
import { usePhone, usePhoneState } from '../usePhone';

const STATE_NAMES = { granted: 'Allowed', denied: 'Refused', unasked: 'Not asked yet' };

export function PermissionsCard(): ReactNode {
  const { store, setPermission, setForeground } = usePhone();
  const permissions = usePhoneState((state) => state.permissions);
  const settingsOpened = usePhoneState((state) => state.settingsOpened);
  const card = useRef<HTMLElement>(null);

  // This card is where the app's "Open settings" leads. By the next frame, a closed sheet has opened.
  useEffect(() => {
    if (settingsOpened > 0) requestAnimationFrame(() => card.current?.focus({ focusVisible: true }));
  }, [settingsOpened]);

  // On a phone, changing a permission means leaving the app, which looks again when it comes back.
  const change = (name: Permission, isAllowed: boolean): void => {
    const { isInFront } = store.getState();
    setForeground(false);
    setPermission(name, isAllowed ? 'granted' : 'denied');
    setForeground(isInFront);
  };

  return (
    <Card title="Permissions" ref={card}>
      <div className="pair">
        {PERMISSIONS.map((name) => (
          <Switch
            key={name}
            label={name}
            hint={STATE_NAMES[permissions[name]]}
            isOn={permissions[name] !== 'denied'}
            onChange={(isOn) => change(name, isOn)}
          />
        ))}
      </div>
    </Card>
  );
}
