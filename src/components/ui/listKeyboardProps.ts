import { Platform, type ScrollViewProps } from 'react-native';

/**
 * Props of a `LegendList` under a search field. They are omitted in a browser, where the list is a
 * DOM element that would receive them as attributes.
 */
export const listKeyboardProps = Platform.select<
  Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>
>({ native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } });
