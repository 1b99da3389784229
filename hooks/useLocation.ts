import { useState } from 'react';

import { useDevice, useHardware } from '@/context/device';
import { NO_SIGNAL, signalOf, type Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import { useLive } from './useLive';
import { usePermission, type PermissionControl } from './usePermission';
import { useSamples } from './useSamples';

export type Locator = { signal: Watchable<Signal>; hasReceiver: boolean; permission: PermissionControl };

/** Asks for permission, then follows the phone's position. Without it, or without a receiver, no fix comes. */
export function useLocation(): Locator {
  const { location } = useDevice();
  const hasReceiver = useHardware().has('location');
  const permission = usePermission('location', hasReceiver ? 'ask-at-once' : 'ask-later');
  const [stream] = useState(() => signalOf(location));
  const signal = useLive(NO_SIGNAL);
  useSamples(hasReceiver && permission.state === 'granted' ? stream : null, signal.publish);
  return { signal, hasReceiver, permission };
}
