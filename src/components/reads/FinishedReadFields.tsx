import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@/domain/localDate';
import type { FinishDetails } from '@/domain/reads/createInitialRead';
import { getMaxEndDate } from '@/domain/reads/readValidation';
import { useToday } from '@/hooks/useToday';
import { RatingRow } from '../rating/RatingRow';
import { DateRow } from '../ui/DateRow';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

/**
 * Returns the "Finished on" and "Read earlier" rows as separate children for a `RowGroup`. Turning
 * "Read earlier" off restores the date that it replaced.
 */
export function useFinishDateRows(
  finishedAt: LocalDate | null,
  onChange: (finishedAt: LocalDate | null) => void,
  startedAt: LocalDate | null = null,
) {
  const { t } = useTranslation();
  const maxDate = getMaxEndDate(startedAt, useToday());
  const [replacedDate, setReplacedDate] = useState<LocalDate | null>(null);
  return {
    dateRow: finishedAt !== null && (
      <DateRow
        label={t('reads.finishedOn')}
        value={finishedAt}
        minDate={startedAt ?? undefined}
        maxDate={maxDate}
        onChange={onChange}
      />
    ),
    readEarlierRow: (
      <SwitchRow
        icon="time-outline"
        label={t('reads.readEarlier')}
        description={t('reads.readEarlierHint')}
        isOn={finishedAt === null}
        onChange={(isOn) => {
          setReplacedDate(finishedAt);
          onChange(isOn ? null : (replacedDate ?? maxDate));
        }}
      />
    ),
  };
}

interface FinishedReadFieldsProps {
  value: FinishDetails;
  onChange(value: FinishDetails): void;
}

/** The group of rows that describes a finished read: its date or "Read earlier", and its rating. */
export function FinishedReadFields({ value, onChange }: FinishedReadFieldsProps) {
  const { dateRow, readEarlierRow } = useFinishDateRows(value.finishedAt, (finishedAt) =>
    onChange({ ...value, finishedAt }),
  );
  return (
    <RowGroup>
      {dateRow}
      {readEarlierRow}
      <RatingRow rating={value.rating} onChange={(rating) => onChange({ ...value, rating })} />
    </RowGroup>
  );
}
