import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { AppThemeProvider } from '@/contexts/theme';
import { TextButton } from '../ui/TextButton';
import { SubscriptionTermsSheet } from './SubscriptionTermsSheet';
import { useRestorePurchases } from './useRestorePurchases';

export function PaywallLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const restore = useRestorePurchases();
  return (
    <View style={styles.links}>
      <TextButton label={restore.label} onPress={restore.run} />
      <TextButton
        label={t('pro.terms.link')}
        onPress={() =>
          openSheet(
            <AppThemeProvider appearance="dark">
              <SubscriptionTermsSheet />
            </AppThemeProvider>,
          )
        }
      />
      <TextButton label={t('pro.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 20,
    marginVertical: -8,
  },
});
