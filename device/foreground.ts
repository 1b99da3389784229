import { AppState, type AppStateStatus } from 'react-native';

import type { Foreground } from '@/lib/device/system';

import { createStream } from './streams';

// iOS says `inactive` under its own dialogs and Control Centre, while the app still runs and shows.
const isFront = (state: AppStateStatus): boolean => state !== 'background';

export const foreground: Foreground = {
  isInFront: () => isFront(AppState.currentState),
  ...createStream<boolean>(({ emit }) => {
    let isInFront = foreground.isInFront();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isFront(state) === isInFront) return;
      isInFront = !isInFront;
      emit(isInFront);
    });
    return () => subscription.remove();
  }),
};
