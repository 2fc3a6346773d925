import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import type { QuoteContent } from '@/domain/quoteScan/marking';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

interface MarkedQuoteCardProps {
  quote: QuoteContent;
  /** Whether the next mark extends this quote. Its bar has the color of its mark. */
  isOpen: boolean;
  onPress(): void;
}

export function MarkedQuoteCard({ quote: { text, page }, isOpen, onPress }: MarkedQuoteCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={[styles.quote, { borderColor: isOpen ? colors.accentFill : colors.star }]}>
          <AppText>{text}</AppText>
        </View>
        <View style={styles.details}>
          <AppText variant="caption" color="mutedText">
            {page === null ? t('quoteScan.noPage') : t('notes.page', { page })}
          </AppText>
          <AppText variant="captionStrong" color="accentText">
            {t('common.edit')}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  details: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
});
