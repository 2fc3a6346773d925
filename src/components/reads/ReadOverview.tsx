import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Book } from '@/domain/books/book';
import { countDaysBetween, MINUTE_MS } from '@/domain/localDate';
import { getEndDate } from '@/domain/reads/read';
import type { ReadSummary } from '@/domain/reads/readHistory';
import { getMaxEndDate } from '@/domain/reads/readValidation';
import { useToday } from '@/hooks/useToday';
import { formatMinutes, formatNumber, joinDetails } from '@/i18n/format';
import { formatEditionLength, formatReadDates } from '@/i18n/readLabels';
import { BookCover } from '../books/BookCover';
import { StarRow } from '../rating/StarRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

function TotalTile({ icon, value, label }: { icon: IconName; value: string; label: string }) {
  return (
    <Card accessible style={styles.tile}>
      <Icon name={icon} size={18} color="accentText" />
      <AppText variant="section" style={styles.tileValue}>
        {value}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </Card>
  );
}

/** A read's book, dates, edition and rating, and those of its totals that are known. */
export function ReadOverview({ book, read }: { book: Book; read: ReadSummary }) {
  const { t } = useTranslation();
  const today = useToday();
  const { startedAt } = read;
  const { readMs, sessionCount } = read.activity;
  const lastDate = read.status === 'active' ? getMaxEndDate(startedAt, today) : getEndDate(read);
  const dayCount = startedAt && lastDate ? countDaysBetween(startedAt, lastDate) + 1 : 0;
  return (
    <>
      <Card style={styles.summary}>
        <BookCover book={book} width={68} />
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {book.title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {formatReadDates(read)}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {joinDetails(t(`common.formats.${read.format}`), formatEditionLength(read))}
          </AppText>
          {read.rating !== null && (
            <View style={styles.rating}>
              <StarRow rating={read.rating} starSize={22} />
            </View>
          )}
        </View>
      </Card>
      {dayCount + readMs + sessionCount > 0 && (
        <View style={styles.tiles}>
          {dayCount > 0 && (
            <TotalTile
              icon="calendar-outline"
              value={formatNumber(dayCount)}
              label={t('reads.read.days', { count: dayCount })}
            />
          )}
          <TotalTile
            icon="hourglass-outline"
            value={formatMinutes(readMs / MINUTE_MS)}
            label={t('reads.read.time')}
          />
          <TotalTile
            icon="timer-outline"
            value={formatNumber(sessionCount)}
            label={t('reads.read.sessions', { count: sessionCount })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
  rating: { marginTop: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '25%', padding: 12 },
  tileValue: { marginTop: 6 },
});
