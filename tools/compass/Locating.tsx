import { useEffect, type ReactNode } from 'react';

import { SignalNotice } from '@/components/location/SignalNotice';
import { useLocation } from '@/hooks/useLocation';
import type { Fix } from '@/lib/device/location';

/** Asks for the location as it mounts. A rough fix will do, but not an old one from somewhere else. */
export function Locating({ onFix }: { onFix: (fix: Fix) => void }): ReactNode {
  const locator = useLocation();
  const { signal } = locator;
  useEffect(
    () => signal.subscribe(({ fix, staleMs }) => fix && staleMs === null && onFix(fix)),
    [signal, onFix],
  );
  return <SignalNotice locator={locator} />;
}
