import Ionicons from '@expo/vector-icons/Ionicons';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { getGoalStatus } from '@/domain/stats/goal';
import type { Streak } from '@/domain/stats/streak';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/i18n/format';
import type { YearStats } from '@/services/stats/statsService';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { statsColors } from '@/theme/statsColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RingProgress } from '../ui/RingProgress';
import { Touchable } from '../ui/Touchable';
import { GoalSheet } from './GoalSheet';

/** Text in the narrow column beside the ring. */
function DetailText(props: ComponentProps<typeof AppText>) {
  return <AppText maxFontSizeMultiplier={1.5} {...props} />;
}

function StreakSummary({ dayCount, includesToday, longestDayCount }: Streak) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <View style={styles.line}>
        <Ionicons
          aria-hidden
          name={includesToday ? 'flame' : 'flame-outline'}
          size={18}
          color={statsColors.streak}
        />
        <DetailText variant="strong" style={styles.fill}>
          {dayCount > 0 ? t('stats.streak.current', { dayCount }) : t('stats.streak.none')}
        </DetailText>
      </View>
      {!includesToday && (
        <DetailText variant="caption" color="mutedText">
          {t(dayCount > 0 ? 'stats.streak.keep' : 'stats.streak.start')}
        </DetailText>
      )}
      {longestDayCount > 0 && (
        <DetailText variant="caption" color="mutedText">
          {t('stats.streak.longest', { count: longestDayCount })}
        </DetailText>
      )}
    </View>
  );
}

export function GoalCard({
  stats: { year, finishedCount, targetBooks, streak },
}: {
  stats: YearStats;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const goal =
    targetBooks === null ? null : getGoalStatus({ year, targetBooks }, finishedCount, today);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={
          targetBooks
            ? t('stats.goal.progress', { finishedCount, count: targetBooks, year })
            : t('stats.goal.total', { count: finishedCount, year })
        }
        onPress={() => navigation.navigate('FinishedBooks', { year })}
      >
        <RingProgress
          fraction={targetBooks ? finishedCount / targetBooks : 0}
          size={100}
          strokeWidth={11}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.15}>
            {formatNumber(finishedCount)}
          </AppText>
          <AppText
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={1.15}
            style={styles.ringCaption}
          >
            {targetBooks
              ? t('stats.goal.ofTarget', { target: targetBooks })
              : t('stats.goal.unit', { count: finishedCount })}
          </AppText>
        </RingProgress>
      </Touchable>
      <View style={styles.details}>
        <Touchable
          onPress={() => openSheet(<GoalSheet year={year} targetBooks={targetBooks} />)}
          style={[styles.line, styles.goalButton]}
        >
          <View style={styles.fill}>
            <DetailText variant="strong">{t('stats.goal.title')}</DetailText>
            <DetailText
              variant={goal ? 'caption' : 'captionStrong'}
              color={goal ? 'mutedText' : 'accentText'}
            >
              {goal
                ? t(`stats.goal.status.${goal.status}`, { count: goal.count })
                : t('stats.goal.set')}
            </DetailText>
          </View>
          <Icon name="create-outline" size={18} color="mutedText" />
        </Touchable>
        <StreakSummary {...streak} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  ringCaption: { marginTop: -3 },
  details: { flex: 1, gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  goalButton: { minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
});
