import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { appSettings } from '@/domain/settings';
import { useSetting } from '@/hooks/queries/useSetting';

export function AnalyticsConsentRow() {
  const { t } = useTranslation();
  const [consent, setConsent] = useSetting(appSettings.analyticsConsent);
  return (
    <SwitchRow
      icon="pulse-outline"
      label={t('settings.analytics')}
      isOn={consent === 'yes'}
      disabled={consent === undefined}
      onChange={(isOn) => setConsent(isOn ? 'yes' : 'no')}
    />
  );
}
