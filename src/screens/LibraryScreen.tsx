import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLibraryOverviewQuery();
  const shelfQueries = useShelfQueries();
  return (
    <ShelfBackgroundTheme>
      <Screen
        title={t('common.tabs.Library')}
        exit="none"
        background={<ShelfBackground />}
        contentStyle={styles.content}
        actions={
          <>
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
            SHELVES.every((shelf) => shelfCounts[shelf] === 0) ? (
              <EmptyLibrary />
            ) : (
              <>
                {currentBook && (
                  <View style={styles.gutters}>
                    <CurrentBookCard book={currentBook} />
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
                <View style={[styles.gutters, styles.notes]}>
                  <RowGroup>
                    <Row
                      icon="document-text-outline"
                      label={t('library.notes')}
                      aria-label={t('library.notes')}
                      description={t('library.notesDescription')}
                      onPress={() => navigation.navigate('Notes', {})}
                    />
                  </RowGroup>
                </View>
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
  notes: { marginTop: 18 },
});
