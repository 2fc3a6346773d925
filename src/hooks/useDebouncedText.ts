import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 150;

/** Returns `text`, trimmed, once it has not changed for `delayMs`. Clearing applies at once. */
export function useDebouncedText(text: string, delayMs = DEFAULT_DELAY_MS): string {
  const trimmedText = text.trim();
  const [debouncedText, setDebouncedText] = useState(trimmedText);
  if (trimmedText === '' && debouncedText !== '') setDebouncedText('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(trimmedText), delayMs);
    return () => clearTimeout(timer);
  }, [trimmedText, delayMs]);
  return debouncedText;
}
