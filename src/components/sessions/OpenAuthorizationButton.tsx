import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';

export function OpenAuthorizationButton() {
  const { t } = useTranslation();
  const openSettings = useAction(useServices().sessions.openAuthorizationSettings);
  return <TextButton label={t('common.openSettings')} onPress={openSettings.run} />;
}
