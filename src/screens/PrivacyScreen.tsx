import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';

const TOPICS = [
  { name: 'library', icon: 'library-outline' },
  { name: 'backup', icon: 'cloud-done-outline' },
  { name: 'blocking', icon: 'lock-closed-outline' },
  { name: 'search', icon: 'search-outline' },
  { name: 'cloudAi', icon: 'sparkles-outline' },
  { name: 'subscription', icon: 'card-outline' },
  { name: 'usage', icon: 'pulse-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <View style={styles.section}>
        <AppText role="heading" variant="heading">
          {t('settings.privacy.heading')}
        </AppText>
        <AppText variant="paragraph" color="mutedText">
          {t('settings.privacy.summary')}
        </AppText>
      </View>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.section}>
          <View style={styles.titleRow}>
            <Icon name={icon} color="accentText" />
            <AppText role="heading" variant="strong" style={styles.title}>
              {t(`settings.privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText color="mutedText">{t(`settings.privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
