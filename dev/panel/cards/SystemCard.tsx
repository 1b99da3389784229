import type { ReactNode } from 'react';

import { Card } from '../parts/Card';
import { Switch } from '../parts/Switch';
import { usePhone, usePhoneState } from '../usePhone';

export function SystemCard(): ReactNode {
  const { store, setForeground, setStorageFull } = usePhone();
  const isInFront = usePhoneState((state) => state.isInFront);
  const isStorageFull = usePhoneState((state) => state.isStorageFull);
  const computerMedia = usePhoneState((state) => state.computerMedia);
  return (
    <Card title="System">
      <Switch
        label="App in the background"
        hint="Notifications then arrive at the top of this panel"
        isOn={!isInFront}
        onChange={(isOn) => setForeground(!isOn)}
      />
      <Switch label="Storage full" isOn={isStorageFull} onChange={setStorageFull} />
      <Switch
        label="Use this computer’s camera and microphone"
        isOn={computerMedia === 'on'}
        onChange={(isOn) => store.setState({ computerMedia: isOn ? 'on' : 'off' })}
      />
      {computerMedia === 'failed' && (
        <p role="alert">The camera or microphone would not start. Check that this browser may use it.</p>
      )}
    </Card>
  );
}
