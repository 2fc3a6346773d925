import { LegendList } from '@legendapp/list/react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Book, Shelf } from '@/domain/books/book';
import { getSpineWidth, MAX_SPINE_HEIGHT } from '@/domain/books/spineLayout';
import { SPINE_GAP } from '@/domain/books/spineRows';
import type { BookListQuery } from '@/hooks/queries/libraryQueries';
import { defaultShelfStore } from '@/stores/defaultShelf';
import { GUTTER } from '@/theme/metrics';
import { ShelfBoard } from '../books/ShelfBoard';
import { BackgroundPlate } from '../pro/BackgroundPlate';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { SpineButton } from './SpineButton';
import { SpineOutline } from './SpineOutline';

const getBookId = (book: Book) => book.id;
const getItemWidth = (book: Book) => getSpineWidth(book) + SPINE_GAP;

function SpineStrip({ query }: { query: BookListQuery }) {
  return (
    <QueryView query={query} skeleton={<View style={styles.strip} />}>
      {(books) => (
        <View style={styles.strip}>
          <LegendList
            horizontal
            recycleItems
            data={books}
            // Editing a book's length changes its fixed size.
            extraData={books}
            keyExtractor={getBookId}
            getFixedItemSize={getItemWidth}
            renderItem={({ item, index }) => (
              <SpineButton book={item} isFirst={index === 0} isLast={index === books.length - 1} />
            )}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={1.5}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.gutters}
          />
        </View>
      )}
    </QueryView>
  );
}

interface ShelfSectionProps {
  shelf: Shelf;
  bookCount: number;
  query: BookListQuery;
}

/** One shelf of the Library screen: its name and count, and its spines on a board. */
export function ShelfSection({ shelf, bookCount, query }: ShelfSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`common.shelves.${shelf}`);
  return (
    <View role="group" aria-label={name}>
      <View style={[styles.gutters, styles.heading]}>
        <BackgroundPlate>
          <SectionHeader title={name} count={bookCount} />
        </BackgroundPlate>
        {bookCount > 0 && (
          <BackgroundPlate>
            <TextButton
              label={t('common.seeAll')}
              aria-label={t('library.seeAllOnShelf', { shelf: name })}
              onPress={() => navigation.navigate('Shelf', { shelf })}
            />
          </BackgroundPlate>
        )}
      </View>
      {bookCount > 0 ? (
        <SpineStrip query={query} />
      ) : (
        <Touchable
          onPress={() => {
            defaultShelfStore.setState({ shelf });
            navigation.navigate('AddBook');
          }}
          style={[styles.gutters, styles.emptyShelf]}
        >
          <SpineOutline height={84} />
          <BackgroundPlate style={styles.hint}>
            <AppText color="mutedText" style={styles.hintText}>
              {t(`library.emptyShelves.${shelf}`)}
            </AppText>
          </BackgroundPlate>
        </Touchable>
      )}
      <ShelfBoard />
    </View>
  );
}

const styles = StyleSheet.create({
  // LegendList's browser build ignores paddingHorizontal.
  gutters: { paddingLeft: GUTTER, paddingRight: GUTTER },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  strip: { height: MAX_SPINE_HEIGHT },
  emptyShelf: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, paddingTop: 8 },
  hint: { flexShrink: 1, alignSelf: 'center' },
  hintText: { paddingVertical: 8 },
});
