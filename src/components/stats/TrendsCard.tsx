import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPro } from '@/hooks/queries/proQueries';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Leads subscribers to Trends, and other readers to the paywall. */
export function TrendsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Touchable
      onPress={() => navigation.navigate(isPro ? 'Trends' : 'Paywall')}
      style={styles.card}
    >
      <BrandGradient />
      <Icon name="trending-up" size={28} color="onAccent" />
      <View style={styles.texts}>
        <AppText variant="button" color="onAccent">
          {t(isPro ? 'stats.trends.title' : 'stats.trends.unlock')}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {t('stats.trends.description')}
        </AppText>
      </View>
      <Icon name={isPro ? 'chevron-forward' : 'lock-closed'} size={18} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
