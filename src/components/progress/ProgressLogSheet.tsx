import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { MINUTE_MS } from '@/domain/localDate';
import {
  findUnloggedSession,
  getStartPositionRange,
  locateEntry,
  type ReadLog,
} from '@/domain/progress/readLog';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { usePositionDraft } from '@/hooks/usePositionDraft';
import { useToday } from '@/hooks/useToday';
import { formatMinutes } from '@/i18n/format';
import { DateRow } from '../ui/DateRow';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { Notice } from '../ui/Notice';
import { QuerySheet } from '../ui/QuerySheet';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { PositionInput } from './PositionInput';
import { SaveProgressButton } from './SaveProgressButton';

function ProgressLogForm({ log }: { log: ReadLog }) {
  const { t } = useTranslation();
  const { progress } = useServices();
  const today = useToday();
  const readId = log.read.id;
  const unloggedSession = findUnloggedSession(log);
  const [date, setDate] = useState(unloggedSession?.lastRanOn ?? today);
  const [isStartPosition, setIsStartPosition] = useState(false);
  const range = isStartPosition
    ? getStartPositionRange(log)
    : locateEntry(log, {}, date, today).range;
  const field = usePositionDraft(
    log.read,
    range,
    isStartPosition ? log.read.startPosition : range.min,
  );
  const requestClose = useSheetDiscardGuard(field.isChanged);

  return (
    <Sheet title={t('progress.logTitle')} isTitleCentered onRequestClose={requestClose}>
      <PositionInput field={field} />
      <RowGroup>
        {!isStartPosition && <DateRow label={t('progress.date')} value={date} onChange={setDate} />}
        {log.entries.length === 0 && (
          <SwitchRow
            icon="flag-outline"
            label={t('progress.isStartPosition')}
            description={t('progress.startPositionHint')}
            isOn={isStartPosition}
            onChange={setIsStartPosition}
          />
        )}
      </RowGroup>
      {!isStartPosition && unloggedSession?.lastRanOn === date && (
        <Notice
          icon="timer-outline"
          message={t('progress.attachesToSession', {
            time: formatMinutes(unloggedSession.readMs / MINUTE_MS),
          })}
        />
      )}
      <SaveProgressButton
        submitPosition={field.submitPosition}
        onSave={(position) =>
          isStartPosition
            ? progress.setStartPosition(readId, position)
            : progress.saveProgress({ readId, date, position })
        }
      />
    </Sheet>
  );
}

/** Logs progress of a book's active read without a timer. */
export function ProgressLogSheet({ bookId }: { bookId: string }) {
  const logQuery = useReadLogQuery({ bookId });
  return <QuerySheet query={logQuery}>{(log) => <ProgressLogForm log={log} />}</QuerySheet>;
}
