import { StyleSheet, View } from 'react-native';
import { ShelfBoard } from '@/components/books/ShelfBoard';
import { Spine } from '@/components/books/Spine';
import { AppIconTile } from '@/components/settings/AppIconTile';
import type { SpineBook } from '@/domain/books/spineLayout';
import { onboardingColors } from '@/theme/onboardingColors';
import { FadeInView } from './FadeInView';

const SPINE_DELAY_MS = 45;

function createSpineBook(
  title: string,
  author: string,
  pageCount: number,
  color: keyof typeof onboardingColors,
): SpineBook {
  const spineColor = onboardingColors[color];
  return { id: title, title, authors: [author], pageCount, audioMinutes: null, spineColor };
}

const UPPER_BOOKS = [
  createSpineBook('Middlemarch', 'Eliot', 880, 'green'),
  createSpineBook('Emma', 'Austen', 470, 'rose'),
  createSpineBook('Moby-Dick', 'Melville', 640, 'blue'),
  createSpineBook('Orlando', 'Woolf', 290, 'gold'),
];
const LOWER_BOOKS = [
  createSpineBook('Passing', 'Larsen', 160, 'sky'),
  createSpineBook('Jane Eyre', 'Brontë', 540, 'plum'),
  createSpineBook('Kokoro', 'Sōseki', 250, 'cream'),
  createSpineBook('Don Quixote', 'Cervantes', 990, 'amber'),
  createSpineBook('Walden', 'Thoreau', 350, 'sage'),
  createSpineBook('Dracula', 'Stoker', 450, 'red'),
  createSpineBook('Dubliners', 'Joyce', 220, 'slate'),
];

function renderSpines(books: SpineBook[], firstIndex: number) {
  return books.map((book, index) => (
    <FadeInView key={book.id} delayMs={(firstIndex + index) * SPINE_DELAY_MS}>
      <Spine book={book} />
    </FadeInView>
  ));
}

export function ShelvesIllustration() {
  return (
    <View style={styles.shelves}>
      <View style={styles.row}>
        {renderSpines(UPPER_BOOKS, 0)}
        <FadeInView delayMs={UPPER_BOOKS.length * SPINE_DELAY_MS} style={styles.icon}>
          <AppIconTile />
        </FadeInView>
      </View>
      <ShelfBoard isRounded style={styles.upperBoard} />
      <View style={styles.row}>{renderSpines(LOWER_BOOKS, UPPER_BOOKS.length + 1)}</View>
      <ShelfBoard isRounded />
    </View>
  );
}

const styles = StyleSheet.create({
  shelves: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  icon: { marginLeft: 20 },
  upperBoard: { marginBottom: 16 },
});
