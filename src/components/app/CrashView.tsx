import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../ui/MessageView';
import { PushButton } from '../ui/PushButton';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="bandage-outline"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
    >
      <PushButton label={t('common.tryAgain')} onPress={resetErrorBoundary} />
    </MessageView>
  );
}
