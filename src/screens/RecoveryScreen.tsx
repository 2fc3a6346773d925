import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { getErrorMessage } from '@/i18n/format';

export function RecoveryScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <PushButton label={t('common.tryAgain')} onPress={onRetry} />
    </MessageView>
  );
}
