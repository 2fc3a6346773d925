import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CurrentBookCard } from '@/components/library/CurrentBookCard';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { ShelfSection } from '@/components/library/ShelfSection';
import { ShelfBackground } from '@/components/pro/ShelfBackground';
import { ShelfBackgroundTheme } from '@/components/pro/ShelfBackgroundTheme';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SHELVES } from '@/domain/books/book';
import { useLibraryOverviewQuery, useShelfQueries } from '@/hooks/queries/libraryQueries';
import { GUTTER } from '@/theme/metrics';

/** From this width, the title and four buttons fit in the header. */
const MIN_WIDE_HEADER_WIDTH = 360;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLibraryOverviewQuery();
  const shelfQueries = useShelfQueries();
  const isHeaderWide = useSafeAreaFrame().width >= MIN_WIDE_HEADER_WIDTH;
  const hasBooks = SHELVES.some((shelf) => query.data?.shelfCounts[shelf]);
  const notesLink = {
    icon: 'document-text-outline',
    label: t('library.notes'),
    onPress: () => navigation.navigate('Notes', {}),
  } as const;
  return (
    <ShelfBackgroundTheme>
      <Screen
        title={t('common.tabs.Library')}
        exit="none"
        background={<ShelfBackground />}
        contentStyle={styles.content}
        actions={
          <>
            {hasBooks && isHeaderWide && <RoundButton {...notesLink} />}
            <RoundButton
              icon="search"
              label={t('library.search')}
              onPress={() => navigation.navigate('Shelf', {})}
            />
            <RoundButton
              icon="settings-outline"
              label={t('library.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
            <RoundButton
              icon="add"
              label={t('library.addBook')}
              isPrimary
              onPress={() => navigation.navigate('AddBook')}
            />
          </>
        }
      >
        <QueryView
          query={query}
          skeleton={SHELVES.map((shelf) => (
            <View key={shelf} style={styles.gutters}>
              <SkeletonBlock height={176} />
            </View>
          ))}
        >
          {({ shelfCounts, currentBook }) =>
            !hasBooks ? (
              <EmptyLibrary />
            ) : (
              <>
                {currentBook && (
                  <View style={styles.gutters}>
                    <CurrentBookCard book={currentBook} />
                  </View>
                )}
                {!isHeaderWide && (
                  <View style={[styles.gutters, styles.notes]}>
                    <RowGroup>
                      <Row {...notesLink} />
                    </RowGroup>
                  </View>
                )}
                {SHELVES.map((shelf) => (
                  <ShelfSection
                    key={shelf}
                    shelf={shelf}
                    bookCount={shelfCounts[shelf]}
                    query={shelfQueries[shelf]}
                  />
                ))}
              </>
            )
          }
        </QueryView>
      </Screen>
    </ShelfBackgroundTheme>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 0 },
  gutters: { paddingHorizontal: GUTTER },
  notes: { marginTop: 6 },
});
