import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { TextButton } from '../ui/TextButton';
import { AnswerCard } from './AnswerCard';
import { FailureNotice, type RetryQuestion } from './FailureNotice';
import type { Turn } from './useConversation';

interface TurnViewProps extends Pick<ViewProps, 'onLayout'> {
  turn: Turn;
  /** Given for the last turn only. */
  onRetry?: RetryQuestion;
}

export function TurnView({ turn, onRetry, onLayout }: TurnViewProps) {
  const { t } = useTranslation();
  return (
    <View onLayout={onLayout} style={styles.turn}>
      <BrandGradient style={styles.bubble}>
        <AppText selectable color="onAccent">
          {turn.request.question}
        </AppText>
      </BrandGradient>
      {turn.status === 'pending' && (
        <View accessible role="progressbar" aria-label={t('ask.thinking')} style={styles.pending}>
          <AppText variant="captionStrong" color="mutedText">
            {t('ask.thinking')}
          </AppText>
          {(['100%', '92%', '60%'] as const).map((width) => (
            <SkeletonBlock key={width} width={width} height={14} />
          ))}
        </View>
      )}
      {turn.status === 'answered' && <AnswerCard answer={turn.answer} />}
      {turn.status === 'failed' && <FailureNotice error={turn.error} onRetry={onRetry} />}
      {turn.status === 'cancelled' && (
        <Notice icon="lock-closed-outline" message={t('ask.cancelled')}>
          {onRetry && <TextButton label={t('ask.askAgain')} onPress={onRetry} />}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: 10, paddingBottom: 8 },
  bubble: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: radii.medium,
  },
  pending: { gap: 10, padding: 4 },
});
