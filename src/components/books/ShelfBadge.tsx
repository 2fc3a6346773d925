import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import type { Shelf } from '@/domain/books/book';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';

/** Names a book's shelf at the end of a `BookRow`. It stays small, to leave room for the title. */
export function ShelfBadge({ shelf }: { shelf: Shelf }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isReading = shelf === 'reading';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isReading ? colors.accentTint : colors.controlBackground },
      ]}
    >
      <AppText variant="tiny" color={isReading ? 'accentText' : 'text'} maxFontSizeMultiplier={1.2}>
        {t(`common.shelves.${shelf}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 6, borderRadius: radii.full },
});
