import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendCharts } from '@/components/stats/TrendCharts';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIOD_UNITS, type PeriodUnit } from '@/domain/stats/periods';
import { useTrendQuery } from '@/hooks/queries/statsQueries';
import type { ScreenProps } from '@/navigation/routes';

export function TrendsScreen({ navigation }: ScreenProps<'Trends'>) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const trendQuery = useTrendQuery(unit);
  return (
    <Screen title={t('stats.trends.title')}>
      <QueryView query={trendQuery}>
        {(trend) =>
          trend ? (
            <>
              <SegmentedControl<PeriodUnit>
                label={t('stats.trends.unit')}
                options={PERIOD_UNITS}
                value={unit}
                getOptionLabel={(option) => t(`stats.trends.units.${option}`)}
                onChange={setUnit}
              />
              <TrendCharts key={trend.unit} {...trend} />
            </>
          ) : (
            <MessageView
              icon="lock-closed-outline"
              title={t('stats.trends.lockedTitle')}
              message={t('stats.trends.description')}
            >
              <PushButton
                label={t('stats.trends.unlock')}
                onPress={() => navigation.navigate('Paywall')}
              />
            </MessageView>
          )
        }
      </QueryView>
    </Screen>
  );
}
