import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAppTheme } from '@/contexts/theme';
import type { Session } from '@/domain/sessions/session';
import { getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { formatTime } from '@/i18n/format';
import { radii } from '@/theme/metrics';

/** The number of blocked apps and the unlock time of an active session. */
export function BlockingStatus({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const count = session.blockedAppCount;
  const time = formatTime(getUnlockAtMs(session));
  return (
    <View style={styles.status}>
      {session.blocking && (
        <View style={[styles.pill, { backgroundColor: colors.accentTint }]}>
          <Icon name="shield-checkmark" size={17} color="accentText" />
          <AppText variant="label" style={styles.label}>
            {count > 0
              ? t('sessions.active.blockedApps', { count })
              : t('sessions.active.blockingPending')}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="mutedText" isCentered>
        {t(session.state === 'paused' ? 'sessions.active.pausedUntil' : 'sessions.active.running', {
          count,
          time,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 8 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
