import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { toPercent } from '@/domain/progress/positionDraft';
import { computePace, type ReadLog } from '@/domain/progress/readLog';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { formatMinutes, formatNumber } from '@/i18n/format';
import { formatPosition } from '@/i18n/positionLabels';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LinearProgress } from '../ui/LinearProgress';
import { Touchable } from '../ui/Touchable';
import { ProgressLogSheet } from './ProgressLogSheet';

/** Estimates of at least this many minutes are rounded to whole hours. */
const MIN_ROUNDED_MINUTES = 180;

function describeRemainder(log: ReadLog, position: number): string {
  const remainder = log.read.length === null ? null : log.read.length - position;
  if (remainder === 0) return t('progress.atEnd');
  if (log.read.format === 'audio') {
    return remainder === null
      ? t('progress.noAudioLength')
      : t('progress.listeningLeft', { time: formatMinutes(remainder) });
  }
  const pace = computePace(log);
  if (pace === null) return t('progress.noPace');
  const count = Math.max(1, Math.round(pace));
  if (remainder === null) return t('progress.pace', { count });
  const minutes = Math.ceil((remainder / pace) * 60);
  const time = formatMinutes(
    minutes < MIN_ROUNDED_MINUTES ? minutes : Math.round(minutes / 60) * 60,
  );
  return t('progress.timeLeftAtPace', { count, time });
}

/** The position, pace and time left of a book's active read. It opens the log sheet. */
export function ProgressCard({ bookId }: { bookId: string }) {
  const openSheet = useOpenSheet();
  const { data: log, isError } = useReadLogQuery({ bookId });
  if (!log || isError) return null;

  const { read, entries } = log;
  const position = entries.at(-1)?.endPosition ?? read.startPosition;
  return (
    <Touchable onPress={() => openSheet(<ProgressLogSheet bookId={bookId} />)}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <AppText variant="strong" style={styles.position}>
            {formatPosition(read, position)}
          </AppText>
          {read.length !== null && (
            <AppText variant="strong" color="accentText">
              {formatNumber(toPercent(position, read.length) / 100, { style: 'percent' })}
            </AppText>
          )}
        </View>
        {read.length !== null && <LinearProgress fraction={position / read.length} />}
        <AppText variant="caption" color="mutedText">
          {describeRemainder(log, position)}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9 },
  heading: { flexDirection: 'row', gap: 8 },
  position: { flex: 1 },
});
