import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIconTile } from '@/components/settings/AppIconTile';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().device.configuration;
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <AppIconTile />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText color="mutedText" isCentered>
          {t('settings.about.tagline')}
        </AppText>
        <Chip label={t('settings.about.version', { version: appVersion })} />
      </View>
      <RowGroup title={t('settings.about.dataCredits')}>
        <Row
          icon="library-outline"
          label={t('settings.about.openLibrary')}
          description={t('settings.about.openLibraryDescription')}
        />
      </RowGroup>
      <RowGroup title={t('settings.about.designCredits')}>
        <Row
          icon="text-outline"
          label={t('settings.about.fonts')}
          description={t('settings.about.fontsDescription')}
        />
        <Row
          icon="shapes-outline"
          label={t('settings.about.icons')}
          description={t('settings.about.iconsDescription')}
        />
      </RowGroup>
      <AppText variant="caption" color="mutedText" isCentered>
        {t('settings.about.trademarks')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 8, paddingVertical: 20 },
});
