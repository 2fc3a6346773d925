import { useTranslation } from 'react-i18next';
import { appSettings } from '@/domain/settings';
import { useSetting } from '@/hooks/queries/useSetting';
import { SwitchRow } from '../ui/SwitchRow';
import { useUsageText } from './useUsageText';

/** The cloud AI switch, as a row of a `RowGroup`. */
export function CloudAiRow() {
  const { t } = useTranslation();
  const [isEnabled = false, setIsEnabled] = useSetting(appSettings.cloudAiEnabled);
  const usageText = useUsageText();
  return (
    <SwitchRow
      icon="sparkles-outline"
      label={t('ask.cloudAi')}
      description={isEnabled ? usageText?.remaining : t('ask.cloudAiHint')}
      isOn={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
