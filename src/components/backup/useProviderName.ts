import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';

export function useProviderName(): string {
  const { t } = useTranslation();
  return t(`backup.providers.${useServices().backup.getCloudProvider()}`);
}
