import { useCallback, useRef, useState } from 'react';

import type { Permission } from '@/constants/hardware';
import { useDevice } from '@/context/device';
import { useToaster } from '@/context/toast';
import type { PermissionState } from '@/lib/device/system';

import { useWhileActive } from './useWhileActive';

export type PermissionControl = {
  state: PermissionState | 'checking';
  ask: () => Promise<PermissionState>;
  openSettings: () => void;
};

/** The button that gets a missing permission. Once it has been refused, only the phone's settings can. */
export const remedyFor = ({
  state,
  ask,
  openSettings,
}: PermissionControl): { label: string; onPress: () => void } =>
  state === 'denied'
    ? { label: 'Open settings', onPress: openSettings }
    : { label: 'Allow', onPress: () => void ask() };

const refused = (): PermissionState => 'denied';

/** Checks again whenever the user comes back, as they may have been to the phone's settings. */
export function usePermission(permission: Permission, when: 'ask-at-once' | 'ask-later'): PermissionControl {
  const { permissions } = useDevice();
  const toaster = useToaster();
  const [state, setState] = useState<PermissionControl['state']>('checking');
  // Android's dialog sends the app to the background and back, so asking on each return would never end.
  const mayAsk = useRef(when === 'ask-at-once');

  const ask = useCallback(async () => {
    mayAsk.current = false;
    const answer = await permissions.request(permission).catch(refused);
    setState(answer);
    return answer;
  }, [permissions, permission]);

  useWhileActive(
    useCallback(() => {
      let isActive = true;
      void permissions
        .check(permission)
        .catch(refused)
        .then((found) => {
          if (!isActive) return;
          if (found === 'unasked' && mayAsk.current) void ask();
          else setState(found);
        });
      return () => {
        isActive = false;
      };
    }, [permissions, permission, ask]),
  );

  const openSettings = (): void => {
    permissions
      .openSettings()
      .catch(() => toaster.warn('Could not open settings. Open them from your home screen.'));
  };

  return { state, ask, openSettings };
}
