import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toStars } from '@/domain/rating';
import { formatNumber } from '@/i18n/format';
import type { YearStats } from '@/services/stats/statsService';
import { StarRow } from '../rating/StarRow';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

export function RatingsCard({ ratingCounts }: Pick<YearStats, 'ratingCounts'>) {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const maxCount = Math.max(...ratingCounts);
  const selectedIndex = chosenIndex ?? ratingCounts.lastIndexOf(maxCount);
  return (
    <ChartCard
      title={t('stats.ratings.title')}
      accessory={maxCount > 0 && <StarRow rating={selectedIndex + 1} />}
    >
      <BarChart
        label={t('stats.ratings.chart')}
        metric="finishedCount"
        bars={ratingCounts.map((value, index) => ({
          value,
          tick: formatNumber(toStars(index + 1)),
        }))}
        getBarName={(index) => t('common.starCount', { count: toStars(index + 1) })}
        emptyMessage={t('stats.ratings.empty')}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
    </ChartCard>
  );
}
