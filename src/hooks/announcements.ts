import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const DEBOUNCE_MS = 400;

/** Has VoiceOver or TalkBack speak `text`. A browser announces from ARIA attributes instead. */
export function announceText(text: string): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` when it changes while its screen is focused; with `isAlert`, also on mount. */
export function useAnnouncement(text: string, { isAlert }: { isAlert: boolean }): void {
  const navigation = use(NavigationContext);
  const previousTextRef = useRef(isAlert ? '' : text);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const isFocused = navigation?.isFocused() ?? true;
      if (isFocused && text && text !== previousTextRef.current) announceText(text);
      previousTextRef.current = text;
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation, text]);
}
