import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '@/hooks/useImportFlow';
import { formatNumber } from '@/i18n/format';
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
  const title = t(`imports.phases.${phase}`);
  return (
    <MessageView
      icon={phase === 'reading' ? 'document-text-outline' : 'library-outline'}
      title={title}
      message={t('imports.progressMessage')}
    >
      <LinearProgress fraction={fraction} label={title} />
      <AppText variant="captionStrong" color="mutedText" isCentered>
        {formatNumber(fraction, { style: 'percent' })}
      </AppText>
      <TextButton label={t('common.cancel')} disabled={fraction >= 1} onPress={onCancel} />
    </MessageView>
  );
}
