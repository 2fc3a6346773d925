import { type RefObject, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  Platform,
  type ScrollView,
  TextInput,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Room below a focused input for its hint or error message. */
const INPUT_MARGIN = 32;

/** Scrolls down until the focused input is visible, but never past its top edge. */
function scrollToFocusedInput(scrollView: ScrollView | null, { animated }: { animated: boolean }) {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const distance = Math.min(
    inputRect.bottom + INPUT_MARGIN - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollView?.scrollTo({ y: viewport.scrollTop + distance, animated });
}

/**
 * Keeps the focused input visible when the keyboard shortens its scroll view. Returns that view's
 * `onLayout`.
 */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>) {
  const heightRef = useRef(0);
  useEffect(() => {
    // iOS clamps `scrollTo` to the view's bounds, which animate until the keyboard has appeared.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current, { animated: true }),
    );
    return () => subscription.remove();
  }, [scrollRef]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk) scrollToFocusedInput(scrollRef.current, { animated: false });
  };
}

/** Returns the distance from the top of the keyboard to the bottom of the app, or 0 while hidden. */
export function useKeyboardOverlap(): number {
  const frame = useSafeAreaFrame();
  // Not `endCoordinates.height`, which on Android excludes the navigation bar.
  const [keyboardY, setKeyboardY] = useState(0);
  useEffect(() => {
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, ({ endCoordinates }) =>
        setKeyboardY(endCoordinates.screenY),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setKeyboardY(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardY > 0 ? frame.y + frame.height - keyboardY : 0;
}
