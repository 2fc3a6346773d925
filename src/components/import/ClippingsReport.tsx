import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ClippingSkipReason,
  ClippingsPlan,
  TitleChoice,
} from '@/domain/import/clippings/clippingsPlan';
import { sumValues } from '@/domain/numbers';
import { formatNumber, joinDetails } from '@/i18n/format';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ClippingsTitleRow } from './ClippingsTitleRow';
import { CountTiles } from './CountTiles';
import { ImportHeading } from './ImportHeading';
import { ReportList, type ReportProps } from './ReportList';

interface ClippingsReportProps extends ReportProps<ClippingsPlan> {
  onChoose(key: string, choice: TitleChoice): void;
}

/** The preview or summary of a clippings import. Titles that match no library book come first. */
export function ClippingsReport({
  plan: { titles, skipCounts },
  fileName,
  isDone,
  onChoose,
}: ClippingsReportProps) {
  const { t } = useTranslation();
  const unmatchedTitles = titles.filter((title) => !title.source.libraryBook);
  const keptTitles = titles.filter((title) => title.choice.action !== 'skip');
  const books = [...new Set(keptTitles.map(({ target }) => target.libraryBook ?? target))];
  const quoteCount = sumValues(titles.map((title) => title.quotes.length));
  const noteCount = sumValues(titles.map((title) => title.notes.length));
  const skipReasons = (Object.keys(skipCounts) as ClippingSkipReason[])
    .filter((reason) => skipCounts[reason] > 0)
    .sort((left, right) => skipCounts[right] - skipCounts[left]);
  return (
    <ReportList
      items={[...unmatchedTitles, ...titles.filter((title) => title.source.libraryBook)]}
      getKey={(title) => title.source.key}
      renderItem={(title) => (
        <ClippingsTitleRow
          title={title}
          onChoose={
            isDone || title.source.libraryBook
              ? undefined
              : (choice) => onChoose(title.source.key, choice)
          }
        />
      )}
      footer={
        skipReasons.length > 0 && (
          <RowGroup title={t('imports.leftOutTitle')}>
            {skipReasons.map((reason) => (
              <Row
                key={reason}
                label={t(`imports.clippingSkipReasons.${reason}`)}
                value={formatNumber(skipCounts[reason])}
              />
            ))}
          </RowGroup>
        )
      }
    >
      <ImportHeading
        books={books}
        title={t(isDone ? 'imports.clippingsAdded' : 'imports.clippingsReady', {
          count: quoteCount + noteCount,
        })}
        subtitle={joinDetails(t('imports.formats.clippings'), fileName)}
        subtitleLineCount={1}
        isDone={isDone}
      />
      <CountTiles
        tiles={[
          {
            label: t('imports.counts.quotes'),
            count: quoteCount,
            icon: 'chatbox-ellipses',
            color: 'accentText',
          },
          { label: t('imports.counts.notes'), count: noteCount, icon: 'create', color: 'star' },
          {
            label: t('imports.counts.books'),
            count: books.length,
            icon: 'library',
            color: 'successText',
          },
          {
            label: t('imports.counts.skipped'),
            count: sumValues(Object.values(skipCounts)),
            icon: 'remove-circle',
            color: 'mutedText',
          },
        ]}
      />
      {titles.length > 0 && (
        <View>
          <SectionHeader title={t('imports.clippingsBooksTitle')} count={titles.length} />
          {!isDone && unmatchedTitles.length > 0 && (
            <AppText variant="caption" color="mutedText" style={styles.hint}>
              {t('imports.unmatchedHint', { count: unmatchedTitles.length })}
            </AppText>
          )}
        </View>
      )}
    </ReportList>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -6, marginBottom: 8 },
});
