import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { LeafMark } from '../ui/LeafMark';

/** With `isCompact` the mark is smaller, which leaves room for the plans on a short screen. */
export function PaywallHero({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const size = isCompact ? 44 : 72;
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <BrandGradient style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
        <LeafMark size={size / 2} />
      </BrandGradient>
      <AppText role="heading" variant="title" isCentered>
        {t('pro.name')}
      </AppText>
      <AppText color="mutedText" isCentered>
        {t('pro.alwaysFree')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, marginTop: 8, marginBottom: 8 },
  compactHero: { marginTop: -18, marginBottom: 0 },
  tile: { alignItems: 'center', justifyContent: 'center', marginBottom: 6 },
});
