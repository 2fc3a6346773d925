import { useTranslation } from 'react-i18next';
import { PushButton } from '@/components/ui/PushButton';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useProviderName } from './useProviderName';

/** Opens the cloud provider's consent screen. */
export function ConnectCloudButton({ onAnswer }: { onAnswer(): Promise<unknown> }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const connectCloud = useAction(() => backup.connectCloud().then(() => onAnswer()));
  return (
    <PushButton
      label={t('backup.cloud.connect', { provider: useProviderName() })}
      isBusy={connectCloud.isPending}
      onPress={connectCloud.run}
    />
  );
}
