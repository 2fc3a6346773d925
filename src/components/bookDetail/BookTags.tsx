import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { Chip } from '../ui/Chip';
import { TagSheet } from './TagSheet';

export function BookTags({ book }: { book: Book }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return (
    <View style={styles.tags}>
      {book.tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          aria-label={t('reads.tags.showBooks', { tag })}
          onPress={() => navigation.navigate('Shelf', { tag })}
        />
      ))}
      <Chip
        icon="add"
        label={t('reads.tags.add')}
        aria-label={t('reads.tags.edit')}
        onPress={() => openSheet(<TagSheet bookId={book.id} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    marginBottom: -4,
  },
});
