import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RingProgress } from '@/components/ui/RingProgress';
import { useAppTheme } from '@/contexts/theme';
import { MINUTE_MS } from '@/domain/localDate';
import { formatCountdown } from '@/domain/sessions/sessionTiming';
import { radii, shadows } from '@/theme/metrics';
import { onboardingColors } from '@/theme/onboardingColors';
import { FadeInView } from './FadeInView';

const PLANNED_MS = 25 * MINUTE_MS;
const TIME_LEFT_MS = 18.4 * MINUTE_MS;
const BLOCKED_APPS = [
  { icon: 'chatbubble', color: onboardingColors.green },
  { icon: 'play', color: onboardingColors.berry },
  { icon: 'game-controller', color: onboardingColors.blue },
] as const;

export function FocusIllustration() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.column}>
      <View style={[styles.dial, { backgroundColor: colors.sheetBackground }]}>
        <RingProgress fraction={TIME_LEFT_MS / PLANNED_MS} size={196} strokeWidth={11}>
          <AppText variant="countdown" style={styles.countdown}>
            {formatCountdown(TIME_LEFT_MS)}
          </AppText>
          <AppText color="mutedText" allowFontScaling={false}>
            {t('settings.onboarding.focus.timeLeft')}
          </AppText>
        </RingProgress>
      </View>
      <View style={styles.apps}>
        {BLOCKED_APPS.map(({ icon, color }, index) => (
          <View key={icon} style={[styles.app, { backgroundColor: color }]}>
            <Icon name={icon} size={24} color="onAccent" />
            <FadeInView
              delayMs={250 + index * 120}
              style={[styles.lock, { backgroundColor: colors.selectedControlBackground }]}
            >
              <Icon name="lock-closed" size={13} />
            </FadeInView>
          </View>
        ))}
      </View>
      <AppText variant="strong" color="accentText" allowFontScaling={false}>
        {t('sessions.active.blockedApps', { count: 3 })}
      </AppText>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  dial: { padding: 10, borderRadius: radii.full, boxShadow: shadows.control },
  countdown: { fontSize: 46, lineHeight: 54 },
  apps: { flexDirection: 'row', gap: 18, marginTop: 20, marginBottom: 10 },
  app: { ...centered, width: 52, height: 52, borderRadius: radii.medium },
  lock: {
    ...centered,
    position: 'absolute',
    top: -7,
    right: -7,
    width: 24,
    height: 24,
    borderRadius: radii.full,
    boxShadow: shadows.control,
  },
});
