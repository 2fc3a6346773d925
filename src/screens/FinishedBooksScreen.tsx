import { LegendList } from '@legendapp/list/react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOOK_ROW_HEIGHT, BookRow, BookRowsSkeleton } from '@/components/books/BookRow';
import { AppText } from '@/components/ui/AppText';
import { MessageView } from '@/components/ui/MessageView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFinishedCountQuery, useFinishedReadsQuery } from '@/hooks/queries/statsQueries';
import { formatDate, joinDetails } from '@/i18n/format';
import { formatEditionLength } from '@/i18n/readLabels';
import type { ScreenProps } from '@/navigation/routes';
import { GUTTER } from '@/theme/metrics';

export function FinishedBooksScreen({ navigation, route }: ScreenProps<'FinishedBooks'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A link can have no parameters, or a year that is not a number.
  const year = Number.isInteger(route.params?.year) ? route.params.year : undefined;
  const tag = route.params?.tag;
  const { data: count } = useFinishedCountQuery(year, tag);
  const readsQuery = useFinishedReadsQuery(year, tag);
  const periodTitle =
    year === undefined ? t('stats.finished.title') : t('stats.finished.titleForYear', { year });
  const title = tag ?? periodTitle;

  if (!readsQuery.data?.length) {
    return (
      <Screen title={title}>
        <QueryView query={readsQuery} skeleton={<BookRowsSkeleton />}>
          {() => (
            <MessageView
              icon="book-outline"
              title={t('stats.finished.emptyTitle')}
              message={
                year === undefined
                  ? t('stats.finished.emptyMessage')
                  : t('stats.finished.emptyYearMessage', { year })
              }
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <LegendList
        recycleItems
        data={readsQuery.data}
        keyExtractor={(read) => read.id}
        estimatedItemSize={BOOK_ROW_HEIGHT}
        onEndReached={readsQuery.loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
        ListHeaderComponent={
          <AppText color="mutedText" style={[styles.gutters, styles.summary]}>
            {joinDetails(
              count !== undefined && t('common.bookCount', { count }),
              tag && periodTitle,
            )}
          </AppText>
        }
        renderItem={({ item: read }) => (
          <View style={styles.gutters}>
            <BookRow
              book={read.book}
              rating={read.rating}
              details={joinDetails(
                read.finishedAt ? formatDate(read.finishedAt) : t('reads.readEarlier'),
                formatEditionLength(read),
              )}
              onPress={() => navigation.navigate('Book', { bookId: read.book.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: GUTTER },
  summary: { paddingTop: 6, paddingBottom: 12 },
});
