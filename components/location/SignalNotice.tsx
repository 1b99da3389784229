import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import type { Locator } from '@/hooks/useLocation';
import { POOR_ACCURACY_M, type SignalStatus } from '@/lib/geo/signal';

import { PermissionNotice } from './PermissionNotice';

const EXPLANATIONS: Record<Exclude<SignalStatus, 'good'>, [title: string, advice: string]> = {
  waiting: ['Waiting for signal', 'It comes soonest under open sky.'],
  slow: ['Waiting for signal', 'Go outdoors, away from tall buildings. A first fix can take a few minutes.'],
  poor: ['Low accuracy', `It is worse than ${POOR_ACCURACY_M} m. Move into the open.`],
  stale: ['Signal lost', 'This is your last known position. Move into the open for a new one.'],
  approximate: ['Approximate position only', 'It can be far out. Allow precise location for Pocketwright.'],
  off: ['Location is switched off', 'Switch it on in your phone’s settings. GPS needs no network.'],
  failed: ['GPS stopped answering', 'Trying again. If this stays, switch location off and on.'],
};

/** Says why the position is missing or doubtful, and what to do. Nothing while it is good. */
export function SignalNotice({
  locator: { signal, hasReceiver, permission },
}: {
  locator: Locator;
}): ReactNode {
  const status = useStore(signal, (now) => now.status);
  if (!hasReceiver) return <Notice>GPS is not supported on this device.</Notice>;
  if (permission.state === 'denied' || permission.state === 'unasked')
    return <PermissionNotice name="location" control={permission} />;
  if (status === 'good') return null;
  const [title, advice] = EXPLANATIONS[status];
  return (
    <Notice
      kind={status === 'waiting' || status === 'slow' ? 'info' : 'warning'}
      title={title}
      action={
        status === 'approximate' ? { label: 'Open settings', onPress: permission.openSettings } : undefined
      }
    >
      {advice}
    </Notice>
  );
}
