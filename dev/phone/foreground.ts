import type { Foreground } from '@/lib/device/system';

import type { PhoneStore } from './state';

export function createForeground(store: PhoneStore): Foreground {
  const isInFront = (): boolean => store.getState().isInFront;
  return {
    isInFront,
    listen(onChange) {
      let reported = isInFront();
      return store.subscribe(() => {
        if (reported === isInFront()) return;
        reported = isInFront();
        onChange(reported);
      });
    },
  };
}
