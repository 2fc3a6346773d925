import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RingProgress } from '@/components/ui/RingProgress';
import type { Session } from '@/domain/sessions/session';
import { formatCountdown, getPlannedMs } from '@/domain/sessions/sessionTiming';
import { formatMinutes } from '@/i18n/format';
import { useTimeLeftMs } from './useClockValue';

/** The ring and countdown: the only part of Active Session that renders each second. */
export function SessionTimer({ session, size }: { session: Session; size: number }) {
  const { t } = useTranslation();
  const timeLeftMs = useTimeLeftMs(session);
  const countdown = formatCountdown(timeLeftMs);
  const fontSize = Math.round(size * (countdown.length > 5 ? 0.18 : 0.225));
  return (
    <View accessible role="timer">
      <RingProgress
        fraction={timeLeftMs / getPlannedMs(session)}
        size={size}
        strokeWidth={size / 24}
      >
        <AppText
          variant="countdown"
          color={session.state === 'running' ? 'text' : 'mutedText'}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {countdown}
        </AppText>
        <AppText
          variant={session.state === 'paused' ? 'strong' : 'body'}
          color={session.state === 'paused' ? 'accentText' : 'mutedText'}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
        >
          {session.state === 'running'
            ? t('sessions.active.timeLeft', { duration: formatMinutes(session.plannedMinutes) })
            : t(`sessions.active.${session.state}`)}
        </AppText>
      </RingProgress>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '75%' },
});
