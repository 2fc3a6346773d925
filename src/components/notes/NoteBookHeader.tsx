import { StyleSheet, View } from 'react-native';
import { useBookQuery } from '@/hooks/queries/bookQueries';
import { BookCover } from '../books/BookCover';
import { AppText } from '../ui/AppText';

const COVER_WIDTH = 32;

/** Names the book that a notes screen belongs to. `caption` defaults to its authors. */
export function NoteBookHeader({ bookId, caption }: { bookId: string; caption?: string }) {
  const { data: book } = useBookQuery(bookId);
  return (
    <View style={styles.row}>
      {book && (
        <>
          <BookCover book={book} width={COVER_WIDTH} />
          <View style={styles.texts}>
            <AppText variant="strong" numberOfLines={1}>
              {book.title}
            </AppText>
            <AppText variant="caption" color="mutedText" numberOfLines={caption ? 2 : 1}>
              {caption ?? book.authors.join(', ')}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: COVER_WIDTH * 1.5, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
