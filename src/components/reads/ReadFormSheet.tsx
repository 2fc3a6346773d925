import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { getEndDate, type Read } from '@/domain/reads/read';
import { type ReadDetails, toBookEdition } from '@/domain/reads/readEdits';
import { type Edition, getMaxEndDate } from '@/domain/reads/readValidation';
import { useToday } from '@/hooks/useToday';
import { LengthFields } from '../bookForm/LengthFields';
import { RatingRow } from '../rating/RatingRow';
import { DateRow } from '../ui/DateRow';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { useFinishDateRows } from './FinishedReadFields';
import { useEditionForm } from './useEditionForm';
import { useUndo } from './useUndo';

const CLOSED_STATUSES: Read['status'][] = ['finished', 'abandoned'];

type RowValues = Omit<ReadDetails, keyof Edition>;

/** Edits `read`, or adds a past read to `book` when `read` is omitted. */
export function ReadFormSheet({ book, read }: { book: Book; read?: Read }) {
  const { t } = useTranslation();
  const { reads } = useServices();
  const { closeSheet } = useCurrentSheet();
  const { offerUndo } = useUndo();
  const today = useToday();

  const [editedValues, setEditedValues] = useState<RowValues>();
  const values: RowValues = editedValues ?? {
    status: read?.status ?? 'finished',
    startedAt: read?.startedAt ?? null,
    endedAt: read ? getEndDate(read) : today,
    rating: read?.rating ?? null,
  };
  const { status, startedAt, endedAt } = values;
  const changeValues = (changes: Partial<RowValues>) => setEditedValues({ ...values, ...changes });
  const setStartDate = (date: string | null = null) => changeValues({ startedAt: date });
  const setEndDate = (date: string | null = null) => changeValues({ endedAt: date });
  const { dateRow, readEarlierRow } = useFinishDateRows(endedAt, setEndDate, startedAt);
  const maxEndDate = getMaxEndDate(startedAt, today);

  const { form, submit, errorMessage, isDirty } = useEditionForm(
    { ...book, ...(read && toBookEdition(read)) },
    async (edition) => {
      const details = { ...values, ...edition };
      offerUndo(
        await (read ? reads.editRead(read.id, details) : reads.addPastRead(book.id, details)),
      );
      closeSheet();
    },
  );

  return (
    <Sheet
      title={t(read ? 'reads.read.edit' : 'reads.history.add')}
      onRequestClose={useSheetDiscardGuard(isDirty || editedValues !== undefined)}
    >
      {status !== 'active' && (
        <SegmentedControl
          label={t('reads.read.outcome')}
          options={CLOSED_STATUSES}
          value={status}
          getOptionLabel={(option) => t(`reads.statuses.${option}`)}
          onChange={(option) => changeValues({ status: option })}
        />
      )}
      <RowGroup>
        <DateRow
          label={t('reads.startedOn')}
          value={startedAt}
          maxDate={endedAt ?? maxEndDate}
          onChange={setStartDate}
          onClear={setStartDate}
        />
        {status === 'finished' && dateRow}
        {status === 'finished' && readEarlierRow}
        {status === 'abandoned' && (
          <DateRow
            label={t('reads.stoppedOn')}
            value={endedAt}
            minDate={startedAt ?? undefined}
            maxDate={maxEndDate}
            onChange={setEndDate}
            onClear={setEndDate}
          />
        )}
        <RatingRow rating={values.rating} onChange={(rating) => changeValues({ rating })} />
      </RowGroup>
      <FormProvider {...form}>
        <LengthFields />
      </FormProvider>
      {errorMessage ? <Notice isError message={errorMessage} /> : null}
      <PushButton label={t('common.save')} isBusy={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}
