import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '@/domain/rating';
import { StarRow } from '../rating/StarRow';
import { AppText } from '../ui/AppText';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { BookCover } from './BookCover';

const ROW_COVER_WIDTH = 56;
/** Height at the default text size; a list's `estimatedItemSize`. */
export const BOOK_ROW_HEIGHT = ROW_COVER_WIDTH * 1.5 + 12;

interface BookRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  book: ComponentProps<typeof BookCover>['book'];
  /** The line under the authors. */
  details?: string;
  rating?: Rating | null;
  /** Content at the end of the row. It must not be a control. */
  accessory?: ReactNode;
}

/** A book in a list: cover, title and authors. It has no horizontal padding. */
export function BookRow({ book, details, rating, accessory, ...props }: BookRowProps) {
  return (
    <Touchable style={styles.row} {...props}>
      <BookCover book={book} width={ROW_COVER_WIDTH} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {book.title}
        </AppText>
        {book.authors.length > 0 && (
          <AppText color="mutedText" numberOfLines={1}>
            {book.authors.join(', ')}
          </AppText>
        )}
        <View style={styles.details}>
          {rating ? <StarRow rating={rating} starSize={15} /> : null}
          {details ? (
            <AppText variant="caption" color="mutedText" style={styles.caption}>
              {details}
            </AppText>
          ) : null}
        </View>
      </View>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Touchable>
  );
}

export function BookRowsSkeleton() {
  return (
    <View>
      {(['70%', '50%', '80%', '60%', '45%'] as const).map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock width={ROW_COVER_WIDTH} height={ROW_COVER_WIDTH * 1.5} borderRadius={3} />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock width={titleWidth} height={14} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 6 },
  texts: { flex: 1, gap: 1 },
  skeletonTexts: { flex: 1, gap: 10 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  caption: { flexShrink: 1 },
  accessory: { maxWidth: '36%' },
});
