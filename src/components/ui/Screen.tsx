import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, type RefObject, use, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/theme';
import { GUTTER } from '@/theme/metrics';
import { useFocusedInputScroll } from './keyboardHooks';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const HEADER_BACKGROUND_OFFSET = 24;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Set to false when `children` hold their own list; they then fill the body with no padding. */
  isScrollable?: boolean;
  /** Lays the header over the content; its title fades in past this scroll offset. */
  titleRevealOffset?: number;
  /** Drawn behind everything. */
  background?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lays the footer over the content, which then needs a bottom padding in `contentStyle`. */
  isFooterFloating?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

/** The layout of every screen: header, body and footer, clear of the system bars and keyboard. */
export function Screen({
  children,
  isScrollable = true,
  titleRevealOffset,
  background,
  footer,
  isFooterFloating,
  contentStyle,
  scrollRef: providedScrollRef,
  ...headerProps
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding =
    use(BottomTabBarHeightContext) === undefined ? Math.max(insets.bottom, GUTTER) : GUTTER;
  const [isBackgroundVisible, setIsBackgroundVisible] = useState(false);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? defaultScrollRef;
  const handleScrollLayout = useFocusedInputScroll(scrollRef);

  function updateHeader(scrollOffset: number) {
    if (titleRevealOffset === undefined) return;
    setIsBackgroundVisible(scrollOffset > HEADER_BACKGROUND_OFFSET);
    setIsTitleVisible(scrollOffset > titleRevealOffset);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so a footer keeps only a gutter above it.
      keyboardVerticalOffset={footer ? GUTTER - bottomPadding : 0}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {background}
      <ScreenHeader
        {...headerProps}
        overlay={
          titleRevealOffset === undefined ? undefined : { isBackgroundVisible, isTitleVisible }
        }
      />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={handleScrollLayout}
          scrollEventThrottle={32}
          onScroll={(event) => updateHeader(event.nativeEvent.contentOffset.y)}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? GUTTER : bottomPadding },
            titleRevealOffset !== undefined && {
              paddingTop: insets.top + HEADER_BACKGROUND_OFFSET,
            },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: bottomPadding },
            isFooterFloating && styles.floatingFooter,
          ]}
        >
          {isFooterFloating && (
            <LinearGradient
              colors={[colord(colors.background).alpha(0).toHex(), colors.background]}
              locations={[0, 0.6]}
              style={styles.footerGradient}
            />
          )}
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  footerGradient: {
    position: 'absolute',
    top: -GUTTER,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  floatingFooter: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
