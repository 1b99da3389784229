import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/context/device';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { usePermission, type PermissionControl } from '@/hooks/usePermission';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { TorchControl } from '@/lib/device/torch';

import { createLamp, type Lamp } from './lamp';

export type HeldLamp = {
  lamp: Lamp;
  isOn: boolean;
  /** Asks for the camera first, where the torch needs it. */
  turnOn: Lamp['turnOn'];
  /** Always granted where the torch needs no camera. */
  access: PermissionControl['state'];
  openSettings: () => void;
  /** To be mounted whenever it is not null. */
  Host: TorchControl['Host'];
};

/** A lamp tied to the screen's life and, where the torch needs it, to the camera. */
export function useLamp(): HeldLamp {
  const { torch } = useDevice();
  const [lamp] = useState(() => createLamp(torch));
  const isOn = useStore(lamp, ({ pattern }) => pattern !== null);
  const { state, ask, openSettings } = usePermission('camera', 'ask-later');
  const access = torch.Host ? state : 'granted';
  // The camera starts with the screen, so that the first press does not wait for it.
  const Host = useStore(lamp, ({ isActive, hasFailed }) =>
    isActive && !hasFailed && access === 'granted' ? torch.Host : null,
  );
  // Android's permission dialog sends the app to the background, where the lamp would forget the press.
  const onceAllowed = useRef<(() => void) | null>(null);

  useWhileActive(lamp.activate);
  useKeepAwake(isOn);
  useEffect(() => {
    if (!Host) return undefined;
    onceAllowed.current?.();
    onceAllowed.current = null;
    return () => lamp.setReady(false);
  }, [Host, lamp]);

  const turnOn: Lamp['turnOn'] = (pattern, level) => {
    if (access === 'granted') return lamp.turnOn(pattern, level);
    onceAllowed.current = () => lamp.turnOn(pattern, level);
    void ask().then((answer) => {
      if (answer !== 'granted') onceAllowed.current = null;
    });
  };

  return { lamp, isOn, turnOn, access, openSettings, Host };
}
