import type { ReactNode } from 'react';

import { Placard } from '@/components/ui/Placard';
import { PERMISSION_TEXT, type Permission } from '@/constants/hardware';
import { remedyFor, usePermission } from '@/hooks/usePermission';

type Props = { permission: Permission; children: ReactNode };

/** Asks on first use, and mounts its children only while the permission is granted. */
export function PermissionGate({ permission, children }: Props): ReactNode {
  const control = usePermission(permission, 'ask-at-once');
  if (control.state === 'granted') return children;
  if (control.state === 'checking') return null;
  const { title, why } = PERMISSION_TEXT[permission];
  return <Placard icon="lock-closed-outline" title={title} hint={why} action={remedyFor(control)} />;
}
