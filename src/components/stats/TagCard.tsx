import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getYear } from '@/domain/localDate';
import { INITIAL_TAG_COUNT, useTagTotalsQuery } from '@/hooks/queries/statsQueries';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { LinearProgress } from '../ui/LinearProgress';
import { QueryView } from '../ui/QueryView';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { ChartCard } from './ChartCard';

const TAG_PAGE_SIZE = 20;

export function TagCard({ year }: { year: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentYear = getYear(useToday()) === year;
  const [isAllTime, setIsAllTime] = useState(false);
  const [tagCount, setTagCount] = useState(INITIAL_TAG_COUNT);
  const filter = isAllTime ? {} : { year };
  const tagsQuery = useTagTotalsQuery(filter.year, tagCount);

  const scopeChips = (
    <View role="radiogroup" aria-label={t('stats.tags.scope')} style={styles.chips}>
      <Chip
        role="radio"
        label={isCurrentYear ? t('stats.thisYear') : String(year)}
        isSelected={!isAllTime}
        onPress={() => setIsAllTime(false)}
      />
      <Chip
        role="radio"
        label={t('stats.allTime')}
        isSelected={isAllTime}
        onPress={() => setIsAllTime(true)}
      />
    </View>
  );

  return (
    <ChartCard title={t('stats.tags.title')} accessory={scopeChips}>
      <QueryView query={tagsQuery} skeleton={<SkeletonBlock height={MIN_TOUCH_SIZE} />}>
        {(tags) => (
          <>
            {tags.length === 0 && (
              <AppText variant="caption" color="mutedText">
                {isAllTime ? t('stats.tags.empty') : t('stats.tags.emptyYear', { year })}
              </AppText>
            )}
            {tags.slice(0, tagCount).map(({ name, readCount }) => (
              <Touchable
                key={name}
                aria-label={t('stats.labeledValue', {
                  label: name,
                  value: t('common.bookCount', { count: readCount }),
                })}
                onPress={() => navigation.navigate('FinishedBooks', { ...filter, tag: name })}
                style={styles.row}
              >
                <View style={styles.labels}>
                  <AppText numberOfLines={1} style={styles.name}>
                    {name}
                  </AppText>
                  <AppText variant="strong">{formatNumber(readCount)}</AppText>
                </View>
                <LinearProgress fraction={readCount / (tags[0]?.readCount ?? readCount)} />
              </Touchable>
            ))}
            {tags.length > tagCount && (
              <TextButton
                label={t('stats.tags.showMore')}
                onPress={() => setTagCount(tagCount + TAG_PAGE_SIZE)}
                style={styles.moreButton}
              />
            )}
          </>
        )}
      </QueryView>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 3, paddingVertical: 4 },
  labels: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  moreButton: { marginBottom: -10 },
});
