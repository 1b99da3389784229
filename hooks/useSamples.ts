import { useMemo } from 'react';

import type { Stream } from '@/lib/device/stream';

import { useCrash } from './useCrash';
import { useLatest } from './useLatest';
import { useWhileActive } from './useWhileActive';

/** Listens while the screen is active. Without `onFault`, a fault shows the tool's "stopped" state. */
export function useSamples<Sample>(
  stream: Stream<Sample> | null,
  onSample: (sample: Sample) => void,
  onFault?: (error: unknown) => void,
): void {
  const crash = useCrash();
  const fail = useLatest(onFault ?? crash);
  const take = useLatest((sample: Sample) => {
    try {
      onSample(sample);
    } catch (error) {
      crash(error);
    }
  });
  useWhileActive(useMemo(() => stream && (() => stream.listen(take, fail)), [stream, take, fail]));
}
