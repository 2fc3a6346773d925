import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarCard } from '@/components/stats/CalendarCard';
import { GoalCard } from '@/components/stats/GoalCard';
import { MonthlyCard } from '@/components/stats/MonthlyCard';
import { RatingsCard } from '@/components/stats/RatingsCard';
import { TagCard } from '@/components/stats/TagCard';
import { TotalTiles } from '@/components/stats/TotalTiles';
import { TrendsCard } from '@/components/stats/TrendsCard';
import { YearButton } from '@/components/stats/YearButton';
import { YearInReviewRow } from '@/components/stats/YearInReviewRow';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { getYear } from '@/domain/localDate';
import { useTagTotalsQuery, useYearStatsQuery } from '@/hooks/queries/statsQueries';
import { useToday } from '@/hooks/useToday';

const SKELETON_HEIGHTS = [130, 100, 232, 180];

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentYear = getYear(useToday());
  // Null follows the current year across New Year.
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const year = chosenYear ?? currentYear;
  // Requested before the year, so that the tag card appears together with the other cards.
  useTagTotalsQuery(year);
  const statsQuery = useYearStatsQuery(year);

  return (
    <Screen
      title={t('common.tabs.Stats')}
      exit="none"
      actions={
        <>
          <YearButton
            year={year}
            onChange={(option) => setChosenYear(option === currentYear ? null : option)}
          />
          <RoundButton
            icon="share-outline"
            label={t('stats.share.open')}
            onPress={() => navigation.navigate('ShareComposer', { year })}
          />
        </>
      }
    >
      <QueryView
        query={statsQuery}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} height={height} />
        ))}
      >
        {(stats) => (
          <Fragment key={stats.year}>
            <GoalCard stats={stats} />
            <TotalTiles stats={stats} />
            {stats.reviewBookCount > 0 && (
              <YearInReviewRow year={stats.year - 1} finishedCount={stats.reviewBookCount} />
            )}
            <MonthlyCard months={stats.months} />
            <TagCard year={stats.year} />
            <TrendsCard />
            <CalendarCard year={stats.year} days={stats.days} />
            <RatingsCard ratingCounts={stats.ratingCounts} />
          </Fragment>
        )}
      </QueryView>
    </Screen>
  );
}
