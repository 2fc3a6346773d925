import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumValues } from '@/domain/numbers';
import { toStars } from '@/domain/rating';
import { formatNumber } from '@/i18n/format';
import type { YearStats } from '@/services/stats/statsService';
import { AppText } from '../ui/AppText';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

export function RatingsCard({ ratingCounts }: Pick<YearStats, 'ratingCounts'>) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const ratedCount = sumValues(ratingCounts);
  return (
    <ChartCard
      title={t('stats.ratings.title')}
      accessory={
        ratedCount > 0 && (
          <AppText color="mutedText">{t('common.bookCount', { count: ratedCount })}</AppText>
        )
      }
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
        onSelect={setSelectedIndex}
      />
    </ChartCard>
  );
}
