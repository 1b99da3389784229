import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { PERMISSION_TEXT, type Permission } from '@/constants/hardware';
import type { PermissionControl } from '@/hooks/usePermission';

type Props = { name: Permission; control: PermissionControl };

/** For a tool that carries on without a permission. */
export function PermissionNotice({ name, control: { state, ask, openSettings } }: Props): ReactNode {
  if (state === 'granted' || state === 'checking') return null;
  const { title, why } = PERMISSION_TEXT[name];
  const action =
    state === 'denied'
      ? { label: 'Open settings', onPress: openSettings }
      : { label: 'Allow', onPress: () => void ask() };
  return (
    <Notice title={title} action={action}>
      {why}
    </Notice>
  );
}
