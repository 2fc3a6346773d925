import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getFallbackSpineColor } from '@/domain/books/spineColor';
import { getSpineWidth, type SpineBook } from '@/domain/books/spineLayout';
import { GUTTER } from '@/theme/metrics';
import { ShelfBoard } from '../books/ShelfBoard';
import { Spine } from '../books/Spine';

const SPINE_GAP = 3;
const BOARD_OVERHANG = 14;

export type StripBook = Pick<SpineBook, 'title' | 'authors'> & Partial<SpineBook>;

/** A decorative shelf with as many of `books` as fit the screen. */
export function SpineStrip({ books }: { books: StripBook[] }) {
  const spines = fitSpines(books, useSafeAreaFrame().width - 2 * (GUTTER + BOARD_OVERHANG));
  if (spines.length === 0) return null;
  return (
    <View aria-hidden style={styles.shelf}>
      <View style={styles.spines}>
        {spines.map((book, index) => (
          <Spine key={index} book={book} />
        ))}
      </View>
      <ShelfBoard isRounded />
    </View>
  );
}

function fitSpines(books: StripBook[], maxWidth: number): SpineBook[] {
  const spines: SpineBook[] = [];
  let width = -SPINE_GAP;
  for (const book of books) {
    const spine = {
      id: book.title,
      spineColor: getFallbackSpineColor(book.title),
      pageCount: null,
      audioMinutes: null,
      ...book,
    };
    width += getSpineWidth(spine) + SPINE_GAP;
    if (width > maxWidth) break;
    spines.push(spine);
  }
  return spines;
}

const styles = StyleSheet.create({
  shelf: { alignSelf: 'center', minWidth: 140, marginBottom: 12 },
  spines: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPINE_GAP,
    paddingHorizontal: BOARD_OVERHANG,
  },
});
