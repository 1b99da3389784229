import { createContext, use, type ReactNode } from 'react';

import { Placard } from '@/components/ui/Placard';
import { PERMISSION_TEXT, type Permission } from '@/constants/hardware';
import { remedyFor, usePermission } from '@/hooks/usePermission';

type Props = { permission: Permission; children: ReactNode };

const GrantedContext = createContext<Permission | null>(null);

function Asking({ permission, children }: Props): ReactNode {
  const control = usePermission(permission, 'ask-at-once');
  if (control.state === 'granted') return <GrantedContext value={permission}>{children}</GrantedContext>;
  if (control.state === 'checking') return null;
  const { title, why } = PERMISSION_TEXT[permission];
  return <Placard icon="lock-closed-outline" title={title} hint={why} action={remedyFor(control)} />;
}

/** Asks on first use, and mounts its children only while the permission is granted. */
export function PermissionGate(props: Props): ReactNode {
  // Inside another gate, a second check would only keep the camera waiting.
  return use(GrantedContext) === props.permission ? props.children : <Asking {...props} />;
}
