import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '@/domain/rating';
import { BookCover } from '../books/BookCover';
import { StarRow } from '../rating/StarRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ReportRowProps {
  book: ComponentProps<typeof BookCover>['book'];
  /** Defaults to the authors. */
  subtitle?: string;
  /** What the import does with the book, or why. */
  outcome: string;
  rating?: Rating | null;
  /** Changes the outcome. */
  onPress?(): void;
}

export function ReportRow({
  book,
  subtitle = book.authors.join(', '),
  outcome,
  rating,
  onPress,
}: ReportRowProps) {
  const content = (
    <>
      <BookCover book={book} width={44} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {book.title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        <View style={styles.outcome}>
          {rating ? <StarRow rating={rating} starSize={15} /> : null}
          <AppText
            variant="captionStrong"
            color={onPress ? 'accentText' : 'mutedText'}
            numberOfLines={4}
            style={styles.outcomeText}
          >
            {outcome}
          </AppText>
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={17} color="mutedText" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  texts: { flex: 1, gap: 1 },
  outcome: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  outcomeText: { flexShrink: 1 },
});
