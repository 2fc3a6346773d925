import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '@/contexts/sheets';
import { getYear } from '@/domain/localDate';
import { useYearProgressQuery } from '@/hooks/queries/readQueries';
import { useToday } from '@/hooks/useToday';
import { Row } from '../ui/Row';
import { GoalSheet } from './GoalSheet';

/** The Settings row that shows and edits the current year's goal. */
export function YearlyGoalRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const year = getYear(useToday());
  const { data } = useYearProgressQuery(year, true);
  const count = data?.targetBooks ?? null;
  return (
    <Row
      icon="flag-outline"
      label={t('stats.goal.title')}
      value={data && (count === null ? t('stats.goal.notSet') : t('common.bookCount', { count }))}
      onPress={() => openSheet(<GoalSheet year={year} targetBooks={count} />)}
    />
  );
}
