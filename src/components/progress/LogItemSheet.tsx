import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { MINUTE_MS } from '@/domain/localDate';
import { parseWholeNumber } from '@/domain/numbers';
import {
  isInRange,
  locateEntry,
  type LogTarget,
  type ReadLog,
  resolveTarget,
} from '@/domain/progress/readLog';
import { getLastLogDate, SESSION_MINUTES_RANGE } from '@/domain/progress/sessionEdit';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { useAction } from '@/hooks/useAction';
import { usePositionDraft } from '@/hooks/usePositionDraft';
import { useToday } from '@/hooks/useToday';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { DateRow } from '../ui/DateRow';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { InputField } from '../ui/InputField';
import { QuerySheet } from '../ui/QuerySheet';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { PositionInput } from './PositionInput';
import { SaveProgressButton } from './SaveProgressButton';

function LogItemForm({ log, target }: { log: ReadLog; target: LogTarget }) {
  const { t } = useTranslation();
  const { progress } = useServices();
  const { closeSheet } = useCurrentSheet();
  const confirm = useConfirmation();
  const today = useToday();
  const readId = log.read.id;
  const { session, entry } = resolveTarget(log, target);
  const [date, setDate] = useState(session?.lastRanOn ?? entry?.date ?? today);
  const storedMinutes = Math.floor((session?.readMs ?? 0) / MINUTE_MS);
  const [minutesText, setMinutesText] = useState(String(storedMinutes));
  const minutes = parseWholeNumber(minutesText) ?? NaN;
  const isTimeValid = isInRange(minutes, SESSION_MINUTES_RANGE);
  const { range } = locateEntry(log, target, date, today);
  const field = usePositionDraft(log.read, range, entry?.endPosition ?? range.min);
  const hasPosition = entry !== undefined || field.isChanged;
  const requestClose = useSheetDiscardGuard(field.isChanged || minutes !== storedMinutes);
  const kind = target.sessionId ? 'Session' : 'Entry';

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(`progress.delete${kind}Title`),
      message: t(`progress.delete${kind}Message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await progress.deleteProgress(readId, target);
    closeSheet();
  });

  function submitPosition() {
    if (!isTimeValid) return null;
    return hasPosition ? field.submitPosition() : range.min;
  }

  return (
    <Sheet title={t(`progress.edit${kind}`)} isTitleCentered onRequestClose={requestClose}>
      <PositionInput field={field} />
      {target.sessionId !== undefined && (
        <InputField
          label={t(
            log.read.format === 'audio'
              ? 'progress.minutesListenedField'
              : 'progress.minutesReadField',
          )}
          inputMode="numeric"
          value={minutesText}
          errorMessage={
            isTimeValid ? undefined : t('errors.timeReadOutOfRange', SESSION_MINUTES_RANGE)
          }
          onChangeText={setMinutesText}
        />
      )}
      <RowGroup>
        <DateRow
          label={t('progress.date')}
          value={date}
          maxDate={getLastLogDate(log.read, today)}
          onChange={setDate}
        />
      </RowGroup>
      <SaveProgressButton
        submitPosition={submitPosition}
        onSave={(position) =>
          progress.saveProgress({
            ...target,
            readId,
            date,
            minutes,
            position: hasPosition ? position : undefined,
          })
        }
      />
      <TextButton label={t('common.delete')} color="errorText" onPress={deletion.run} />
    </Sheet>
  );
}

/** Edits or deletes one session or progress entry. */
export function LogItemSheet({ readId, target }: { readId: string; target: LogTarget }) {
  const logQuery = useReadLogQuery({ readId });
  return (
    <QuerySheet query={logQuery}>{(log) => <LogItemForm log={log} target={target} />}</QuerySheet>
  );
}
