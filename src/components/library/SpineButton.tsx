import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MAX_SPINE_HEIGHT, type SpineBook } from '@/domain/books/spineLayout';
import { SPINE_GAP } from '@/domain/books/spineRows';
import { GUTTER } from '@/theme/metrics';
import { getSpineLabel } from '../books/bookLabels';
import { Spine } from '../books/Spine';

interface SpineButtonProps {
  book: SpineBook;
  isFirst: boolean;
  isLast: boolean;
}

/**
 * A spine that opens its book. The touch target is as tall as the row and includes the gap to the
 * next spine and, at either end of the row, the gutter.
 */
export const SpineButton = memo(function SpineButton({ book, isFirst, isLast }: SpineButtonProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={getSpineLabel(book)}
      hitSlop={{ left: isFirst ? GUTTER : 0, right: isLast ? GUTTER : 0 }}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Spine book={book} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: { height: MAX_SPINE_HEIGHT, justifyContent: 'flex-end', paddingRight: SPINE_GAP },
  pressed: { opacity: 0.7 },
});
