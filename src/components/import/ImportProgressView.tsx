import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import type { ImportProgress } from '@/hooks/useImportFlow';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { LinearProgress } from '../ui/LinearProgress';
import { MessageView } from '../ui/MessageView';
import { TextButton } from '../ui/TextButton';

export function ImportProgressView({
  phase,
  fraction,
  onCancel,
}: ImportProgress & { onCancel(): void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // The commit reports no progress and cannot be cancelled.
  const isCommitting = phase === 'importing' && fraction >= 1;
  const title = t(`imports.phases.${phase}`);
  return (
    <MessageView
      icon={phase === 'reading' ? 'document-text-outline' : 'library-outline'}
      title={title}
      message={t('imports.progressMessage')}
    >
      <LinearProgress fraction={fraction} label={title} />
      <AppText variant="captionStrong" color="mutedText" isCentered>
        {isCommitting ? t('imports.finishing') : formatNumber(fraction, { style: 'percent' })}
      </AppText>
      {isCommitting ? (
        <ActivityIndicator aria-hidden color={colors.accentFill} style={styles.indicator} />
      ) : (
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      )}
    </MessageView>
  );
}

const styles = StyleSheet.create({
  indicator: { height: MIN_TOUCH_SIZE },
});
