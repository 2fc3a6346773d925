import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Book } from '@/domain/books/book';
import type { Session } from '@/domain/sessions/session';
import { formatCountdown, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { formatTime, joinDetails } from '@/i18n/format';
import { GUTTER } from '@/theme/metrics';
import { useTimeLeftMs } from './useClockValue';

const TEXT_PROPS = { color: 'onAccent', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

function Countdown({ session }: { session: Session }) {
  return (
    <AppText {...TEXT_PROPS} role="timer" variant="heading" style={styles.countdown}>
      {formatCountdown(useTimeLeftMs(session))}
    </AppText>
  );
}

/** The minimised session, shown below every other screen. */
export function SessionBar({ session, book }: { session: Session; book: Book }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const count = session.blockedAppCount;
  const details = joinDetails(
    session.state === 'paused' && t('sessions.active.paused'),
    count > 0
      ? t('sessions.active.blockedApps', { count })
      : t('sessions.active.running', { count, time: formatTime(getUnlockAtMs(session)) }),
  );
  return (
    <BrandGradient
      style={{ paddingBottom: Math.max(0, insets.bottom - styles.bar.paddingVertical) }}
    >
      <Touchable
        aria-label={t('sessions.active.return')}
        accessibilityHint={joinDetails(book.title, details)}
        onPress={() => navigation.navigate('ActiveSession', undefined, { pop: true })}
        style={styles.bar}
      >
        <Icon name={count > 0 ? 'shield-checkmark' : 'timer-outline'} size={22} color="onAccent" />
        <View style={styles.texts}>
          <AppText {...TEXT_PROPS} variant="strong">
            {book.title}
          </AppText>
          <AppText {...TEXT_PROPS} variant="caption">
            {details}
          </AppText>
        </View>
        <Countdown session={session} />
        <Icon name="chevron-up" size={18} color="onAccent" />
      </Touchable>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
});
