import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MAX_SPINE_HEIGHT, type SpineBook } from '@/domain/books/spineLayout';
import { SPINE_GAP } from '@/domain/books/spineRows';
import { getBookLabel } from '../books/bookLabels';
import { Spine } from '../books/Spine';

/** A spine that stands on the bottom of its row and opens the book. */
export const SpineButton = memo(function SpineButton({ book }: { book: SpineBook }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={getBookLabel(book)}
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
