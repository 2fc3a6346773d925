import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/theme';
import { durationsMs, GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const EXIT_ICONS = { back: 'chevron-back', close: 'close', minimize: 'chevron-down' } as const;

export interface ScreenHeaderProps {
  title?: string;
  /** The button that leaves the screen. With 'none', as on a tab, the title is large. */
  exit?: keyof typeof EXIT_ICONS | 'none';
  /** Replaces going back. */
  onExit?(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

interface OverlayProps {
  /** Present when the header lies over the content. */
  overlay?: { isBackgroundVisible: boolean; isTitleVisible: boolean };
}

const getFadeStyle = (isVisible: boolean) =>
  ({
    opacity: isVisible ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: durationsMs.press,
  }) as const;

export function ScreenHeader({
  title,
  exit = 'back',
  onExit,
  actions,
  overlay,
}: ScreenHeaderProps & OverlayProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTitleVisible = overlay?.isTitleVisible ?? true;
  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }, overlay && styles.overlay]}>
      {overlay && (
        <Animated.View style={[styles.background, getFadeStyle(overlay.isBackgroundVisible)]}>
          <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
          <View style={[styles.tint, { backgroundColor: colors.background }]} />
        </Animated.View>
      )}
      {exit !== 'none' && (
        <RoundButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={onExit ?? (() => navigation.canGoBack() && navigation.goBack())}
        />
      )}
      <Animated.View
        aria-hidden={!isTitleVisible}
        style={[styles.title, getFadeStyle(isTitleVisible)]}
      >
        {title ? (
          <AppText
            role="heading"
            variant={exit === 'none' ? 'title' : 'section'}
            isCentered={exit !== 'none'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        ) : null}
      </Animated.View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    zIndex: 1,
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tint: { flex: 1, opacity: 0.85 },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
