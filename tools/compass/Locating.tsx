import { useCallback, useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/context/device';
import { usePermission } from '@/hooks/usePermission';
import { useSamples } from '@/hooks/useSamples';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { Fix } from '@/lib/device/location';

const OFF = 'Location is switched off. Turn it on, or type the declination.';
const FAILED = 'Could not find where you are. Type the declination instead.';

/** Asks for the location as it mounts, and says what stands in the way. */
export function Locating({ onFix }: { onFix: (fix: Fix) => void }): ReactNode {
  const { location } = useDevice();
  const { state, openSettings } = usePermission('location', 'ask-at-once');
  const [problem, setProblem] = useState<string | null>(null);
  const checkService = useCallback(() => {
    location.service().then(
      (service) => service === 'off' && setProblem(OFF),
      () => setProblem(FAILED),
    );
    return () => setProblem(null);
  }, [location]);

  useWhileActive(state === 'granted' ? checkService : null);
  useSamples(state === 'granted' ? location : null, onFix, () => setProblem((known) => known ?? FAILED));

  if (state === 'checking') return null;
  if (state !== 'granted') {
    return (
      <Notice kind="warning" action={{ label: 'Open settings', onPress: openSettings }}>
        Location is not allowed. Allow it in settings, or type the declination.
      </Notice>
    );
  }
  return <Notice kind={problem ? 'warning' : 'info'}>{problem ?? 'Waiting for signal'}</Notice>;
}
