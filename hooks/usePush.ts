import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Opens a screen on top of this one, and only one however many taps get in before it shows. */
export function usePush(): (href: Href) => void {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasLeft.current = false;
    }, []),
  );
  return (href) => {
    if (!hasLeft.current) router.push(href);
    hasLeft.current = true;
  };
}
