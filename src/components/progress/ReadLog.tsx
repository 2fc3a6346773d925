import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { MINUTE_MS } from '@/domain/localDate';
import { listLogItems, type LogItem } from '@/domain/progress/logItems';
import type { Read } from '@/domain/reads/read';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { useToday } from '@/hooks/useToday';
import { formatMinutes, formatRecentDate } from '@/i18n/format';
import { formatPosition } from '@/i18n/positionLabels';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { LogItemSheet } from './LogItemSheet';
import { StartPositionSheet } from './StartPositionSheet';

const PAGE_SIZE = 30;

function describeSpan(read: Read, { entry }: LogItem): string {
  if (!entry) return t('progress.noPosition');
  const { startPosition: start, endPosition: end } = entry;
  return read.format === 'audio'
    ? t('progress.timeSpan', { start: formatMinutes(start), end: formatMinutes(end) })
    : t('progress.pageSpan', { start, end });
}

function describeTime({ session }: LogItem): string | undefined {
  if (!session) return undefined;
  return session.readMs < MINUTE_MS
    ? t('progress.underOneMinute')
    : formatMinutes(session.readMs / MINUTE_MS);
}

/** A read's sessions and progress entries, each of which opens its editor. */
export function ReadLog({ readId }: { readId: string }) {
  const openSheet = useOpenSheet();
  const today = useToday();
  const logQuery = useReadLogQuery({ readId });
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (!logQuery.data) return <QueryView query={logQuery} />;

  const { read } = logQuery.data;
  const items = listLogItems(logQuery.data);
  return (
    <View>
      <SectionHeader title={t('progress.logHeading')} count={items.length || undefined} />
      <RowGroup>
        {items.length === 0 && (
          <AppText color="mutedText" style={styles.emptyText}>
            {t('progress.emptyLog')}
          </AppText>
        )}
        {items.slice(0, shownCount).map((item) => (
          <Row
            key={item.id}
            icon={item.session ? 'timer-outline' : 'bookmark-outline'}
            label={formatRecentDate(item.date, today)}
            description={describeSpan(read, item)}
            value={describeTime(item)}
            accessory={<Icon name="chevron-forward" size={17} color="mutedText" />}
            onPress={() => openSheet(<LogItemSheet readId={readId} target={item.target} />)}
          />
        ))}
        {items.length > shownCount && (
          <TextButton
            label={t('progress.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
        <Row
          icon="flag-outline"
          label={t('progress.startPosition')}
          description={
            read.startPosition > 0
              ? formatPosition(read, read.startPosition)
              : t('progress.beginning')
          }
          onPress={() => openSheet(<StartPositionSheet readId={readId} />)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: 14 },
});
