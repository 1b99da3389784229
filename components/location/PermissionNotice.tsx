import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PERMISSION_TEXT, type Permission } from '@/constants/hardware';
import { remedyFor, type PermissionControl } from '@/hooks/usePermission';

type Props = { name: Permission; control: PermissionControl };

/** For a tool that carries on without a permission. */
export function PermissionNotice({ name, control }: Props): ReactNode {
  if (control.state === 'granted' || control.state === 'checking') return null;
  const { title, why } = PERMISSION_TEXT[name];
  return (
    <Notice title={title} action={remedyFor(control)}>
      {why}
    </Notice>
  );
}
