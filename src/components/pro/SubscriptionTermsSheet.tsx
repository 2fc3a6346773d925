import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { showErrorToast } from '@/hooks/toasts';
import { AppText } from '../ui/AppText';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';

const TOPICS = ['payment', 'renewal', 'cancelling', 'afterwards'] as const;
const TERMS_OF_USE_URLS = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  googlePlay: 'https://play.google.com/about/play-terms/',
};

export function SubscriptionTermsSheet() {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { storeName } = useServices().pro;
  return (
    <Sheet title={t('pro.terms.title')}>
      {TOPICS.map((topic) => (
        <View key={topic}>
          <AppText role="heading" variant="strong">
            {t(`pro.terms.${topic}Title`)}
          </AppText>
          <AppText color="mutedText">
            {t(`pro.terms.${topic}`, { store: t(`pro.stores.${storeName}`) })}
          </AppText>
        </View>
      ))}
      <TextButton
        role="link"
        label={t('pro.terms.license')}
        onPress={() => openURL(TERMS_OF_USE_URLS[storeName]).catch(showErrorToast)}
      />
      <PushButton label={t('common.done')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
