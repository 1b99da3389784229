import type { ReactNode } from 'react';

import { PermissionGate } from '@/components/tool/PermissionGate';
import { useHardware } from '@/context/device';

/** Only a phone with no light sensor is asked for its camera. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  return useHardware().has('light') ? (
    children
  ) : (
    <PermissionGate permission="camera">{children}</PermissionGate>
  );
}
