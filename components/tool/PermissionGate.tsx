import type { ReactNode } from 'react';

import { Placard } from '@/components/ui/Placard';
import { PERMISSION_TEXT, type Permission } from '@/constants/hardware';
import { usePermission } from '@/hooks/usePermission';

type Props = { permission: Permission; children: ReactNode };

/** Asks on first use, and mounts its children only while the permission is granted. */
export function PermissionGate({ permission, children }: Props): ReactNode {
  const { state, ask, openSettings } = usePermission(permission, 'ask-at-once');
  if (state === 'granted') return children;
  if (state === 'checking') return null;
  const { title, why } = PERMISSION_TEXT[permission];
  const action =
    state === 'denied'
      ? { label: 'Open settings', onPress: openSettings }
      : { label: 'Allow', onPress: () => void ask() };
  return <Placard icon="lock-closed-outline" title={title} hint={why} action={action} />;
}
