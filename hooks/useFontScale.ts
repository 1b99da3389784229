import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDevice } from '@/context/device';

export function useFontScale(): number {
  const { watch, fontScale } = useDevice().lettering;
  return useSyncExternalStore(watch, fontScale);
}

/** The window's width as text finds it: text of twice the size has half the room. */
export function useWidthForText(): number {
  return useWindowDimensions().width / useFontScale();
}
