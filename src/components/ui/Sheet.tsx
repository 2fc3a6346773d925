import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  type ScrollView,
  StyleSheet,
  type Text,
  View,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { durationsMs, GUTTER, radii } from '@/theme/metrics';
import { AppText } from './AppText';
import { useFocusedInputScroll } from './keyboardHooks';

const ANIMATION = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  /** The heading and accessible name. */
  title: string;
  subtitle?: string;
  isTitleCentered?: boolean;
  /**
   * Replaces closing on a backdrop tap or the back button, and disables dragging. Pass it while
   * the sheet holds unsaved text or running work.
   */
  onRequestClose?(): void;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheetBackground }]} />;
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.inactiveFill }]} />
    </View>
  );
}

/** The root of a component passed to `useOpenSheet`. It fits its content and scrolls on overflow. */
export function Sheet({ title, subtitle, isTitleCentered, onRequestClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isClosing, closeSheet, setIsGuarded } = useCurrentSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<Text>(null);
  const hasOpenedRef = useRef(false);
  const scrollRef = useRef<ScrollView & BottomSheetScrollViewMethods>(null);
  const handleScrollLayout = useFocusedInputScroll(scrollRef);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const requestClose = onRequestClose ?? closeSheet;

  useEffect(() => setIsGuarded(onRequestClose !== undefined), [onRequestClose, setIsGuarded]);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || isClosing) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isClosing]);

  function focusTitleOnOpen(index: number) {
    if (Platform.OS === 'web' || index < 0 || hasOpenedRef.current || !titleRef.current) return;
    hasOpenedRef.current = true;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <View
      // A collapsed view would not receive VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-modal
      // TalkBack would stop on a labelled container and then repeat the label as the heading.
      aria-label={Platform.OS === 'web' ? title : undefined}
      onAccessibilityEscape={requestClose}
      style={styles.fill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      />
      <Pressable
        role="button"
        aria-label={t('common.closeSheet')}
        onPress={() => animatedIndex.get() > -0.01 && requestClose()}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top}
        // Keeps the sheet off position 0, to which the library does not move it after a resize.
        maxDynamicContentSize={frame.height - insets.top - GUTTER}
        enablePanDownToClose={!onRequestClose}
        activeOffsetY={[-12, 12]}
        failOffsetX={[-12, 12]}
        keyboardBlurBehavior="restore"
        onChange={focusTitleOnOpen}
        onClose={closeSheet}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleScrollLayout}
        >
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
            <View style={styles.titles}>
              <AppText
                ref={titleRef}
                role="heading"
                variant="heading"
                isCentered={isTitleCentered}
                numberOfLines={3}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText color="mutedText" isCentered={isTitleCentered}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 12 },
  handle: { width: 40, height: 4, borderRadius: radii.full },
  content: { gap: 12, paddingHorizontal: GUTTER },
  titles: { gap: 4 },
});
