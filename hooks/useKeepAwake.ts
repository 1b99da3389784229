import { useDevice } from '@/context/device';

import { useWhileActive } from './useWhileActive';

export function useKeepAwake(isNeeded: boolean): void {
  const { keepAwake } = useDevice();
  useWhileActive(isNeeded ? keepAwake : null);
}
