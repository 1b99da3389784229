import { useCallback, useState } from 'react';

import { useWhileActive } from '@/hooks/useWhileActive';

/** Whether the camera's torch is wanted. Leaving switches it off, so that it never lights by itself on return. */
export function useTorchSwitch(): [boolean, (isOn: boolean) => void] {
  const [isOn, setIsOn] = useState(false);
  useWhileActive(useCallback(() => () => setIsOn(false), []));
  return [isOn, setIsOn];
}
