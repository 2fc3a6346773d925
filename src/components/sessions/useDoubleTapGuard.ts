import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Returns true until the screen has been focused for longer than a double tap lasts. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsGuarded(true);
      };
    }, []),
  );
  return isGuarded;
}
