import type { LegendListRef } from '@legendapp/list/react-native';
import { t } from 'i18next';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookRow } from '@/domain/import/csv/csvBooks';
import type { CsvPlan } from '@/domain/import/csv/csvPlan';
import { joinDetails } from '@/i18n/format';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { CountTiles } from './CountTiles';
import { ImportHeading } from './ImportHeading';
import { ReportList, type ReportProps } from './ReportList';
import { ReportRow } from './ReportRow';

const MAX_SPINE_COUNT = 30;
const TILES = [
  { group: 'added', icon: 'checkmark-circle', color: 'successText' },
  { group: 'merged', icon: 'git-merge', color: 'accentText' },
  { group: 'duplicate', icon: 'copy', color: 'star' },
  { group: 'skipped', icon: 'remove-circle', color: 'errorText' },
] as const;

type RowGroupName = (typeof TILES)[number]['group'] | 'warning';
type ReportedRow = BookRow & { firstRowNumber?: number; libraryTitle?: string };

function describeOutcome(row: ReportedRow, group: RowGroupName): string {
  const { book, libraryTitle } = row;
  const rowLabel = t('imports.row', { row: row.rowNumber });
  switch (group) {
    case 'added': {
      const count = book.reads.filter((read) => read.status === 'finished').length;
      return joinDetails(
        t(`common.shelves.${book.shelf}`),
        count > Number(book.shelf === 'finished') && t('imports.readCount', { count }),
        book.shelf === 'toRead' &&
          book.reads.at(-1)?.status === 'abandoned' &&
          t('reads.statuses.abandoned'),
      );
    }
    case 'merged':
      return joinDetails(rowLabel, t('imports.mergedReason', { row: row.firstRowNumber }));
    case 'duplicate':
      return joinDetails(
        rowLabel,
        libraryTitle === book.title
          ? t('imports.duplicateReason')
          : t('imports.duplicateReasonWithTitle', { title: libraryTitle }),
      );
    case 'skipped':
      return t('imports.missingTitleReason');
    case 'warning':
      return joinDetails(
        rowLabel,
        ...row.warnings.map((warning) => t(`imports.rowWarnings.${warning}`)),
      );
  }
}

/** The preview or summary of a CSV import. Each count selects the rows that are listed. */
export function CsvReport({
  plan,
  fileName,
  isDone,
  lookupControl,
}: ReportProps<CsvPlan> & { lookupControl: ReactNode }) {
  const getRows = (name: RowGroupName): ReportedRow[] => plan[`${name}Rows`];
  const firstGroup = TILES.find((tile) => getRows(tile.group).length > 0)?.group ?? 'added';
  const [selectedGroup, setSelectedGroup] = useState<RowGroupName>();
  const group = selectedGroup ?? firstGroup;
  const listRef = useRef<LegendListRef>(null);
  const tilesOffsetRef = useRef(0);
  // On a small screen the rows start below the viewport, where a selection would show no change.
  useEffect(() => {
    if (selectedGroup) void listRef.current?.scrollToOffset({ offset: tilesOffsetRef.current });
  }, [selectedGroup]);
  const { addedRows, duplicateRows, warningRows } = plan;
  const rows = getRows(group);
  return (
    <ReportList
      ref={listRef}
      items={rows}
      getKey={(row) => `${group}-${row.rowNumber}`}
      renderItem={(row) => (
        <ReportRow
          book={{ ...row.book, title: row.book.title || t('imports.row', { row: row.rowNumber }) }}
          rating={group === 'added' ? row.book.rating : null}
          outcome={describeOutcome(row, group)}
        />
      )}
    >
      <View
        style={styles.overview}
        onLayout={(event) => (tilesOffsetRef.current = event.nativeEvent.layout.height)}
      >
        <ImportHeading
          books={(addedRows.length > 0 ? addedRows : duplicateRows)
            .slice(0, MAX_SPINE_COUNT)
            .map((row) => row.book)}
          title={t(isDone ? 'imports.booksAdded' : 'imports.booksReady', {
            count: addedRows.length,
          })}
          subtitle={joinDetails(t(`imports.formats.${plan.format}`), fileName)}
          subtitleLineCount={1}
          isDone={isDone}
        />
        {addedRows.some((row) => row.book.isbn13) && lookupControl}
      </View>
      <CountTiles
        radioGroupLabel={t('imports.rowGroups')}
        tiles={TILES.map((tile) => ({
          ...tile,
          label: t(`imports.counts.${tile.group === 'added' && !isDone ? 'new' : tile.group}`),
          count: getRows(tile.group).length,
          isSelected: tile.group === group,
          onSelect: () => setSelectedGroup(tile.group),
        }))}
      />
      {warningRows.length > 0 && group !== 'warning' && (
        <RowGroup>
          <Row
            icon="alert-circle-outline"
            label={t('imports.warningCount', { count: warningRows.length })}
            actionLabel={t('imports.showRows')}
            onPress={() => setSelectedGroup('warning')}
          />
        </RowGroup>
      )}
      <View>
        <SectionHeader title={t(`imports.groupTitles.${group}`)} count={rows.length} />
        {rows.length === 0 && (
          <AppText color="mutedText">{t(`imports.emptyGroups.${group}`)}</AppText>
        )}
      </View>
    </ReportList>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
});
