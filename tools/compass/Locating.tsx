import { useEffect, type ReactNode } from 'react';

import { SignalNotice } from '@/components/location/SignalNotice';
import { useLocation } from '@/hooks/useLocation';
import type { Fix } from '@/lib/device/location';

/** A phone that gives only approximate positions renews them as seldom as every 20 minutes. */
const OLDEST_MS = 30 * 60_000;

/** Asks for the location as it mounts. A rough fix will do, but not an old one from somewhere else. */
export function Locating({ onFix }: { onFix: (fix: Fix) => void }): ReactNode {
  const locator = useLocation();
  const { signal } = locator;
  useEffect(
    () => signal.subscribe(({ fix, staleMs }) => fix && (staleMs ?? 0) < OLDEST_MS && onFix(fix)),
    [signal, onFix],
  );
  return <SignalNotice locator={locator} />;
}
