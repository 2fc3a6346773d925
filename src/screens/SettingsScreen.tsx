import { useTranslation } from 'react-i18next';
import { CloudAiRow } from '@/components/ask/CloudAiRow';
import { ProBanner } from '@/components/pro/ProBanner';
import { ShelfBackgroundRow } from '@/components/pro/ShelfBackgroundRow';
import { UnblockAppsRow } from '@/components/sessions/UnblockAppsRow';
import { AnalyticsConsentRow } from '@/components/settings/AnalyticsConsentRow';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { BackupGroup } from '@/components/settings/BackupGroup';
import { DataGroup } from '@/components/settings/DataGroup';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { YearlyGoalRow } from '@/components/stats/YearlyGoalRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ProBanner />
      <RowGroup title={t('settings.groups.reading')}>
        <YearlyGoalRow />
        <ShelfBackgroundRow />
        <UnblockAppsRow />
      </RowGroup>
      <BackupGroup />
      <DataGroup />
      <RowGroup title={t('settings.groups.privacy')}>
        <CloudAiRow />
        <AnalyticsConsentRow />
        <Row
          icon="shield-checkmark-outline"
          label={t('settings.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup title={t('settings.groups.app')}>
        <AppearanceRow />
        <Row
          icon="information-circle-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
    </Screen>
  );
}
