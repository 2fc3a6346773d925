import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { ReadHistory, ReadSummary } from '@/domain/reads/readHistory';
import { formatReadDates, formatReadTotals, getReadTitle } from '@/i18n/readLabels';
import { radii } from '@/theme/metrics';
import { StarRow } from '../rating/StarRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { ReadFormSheet } from './ReadFormSheet';

const PAGE_SIZE = 10;
const DOT_COLORS = {
  active: 'accentFill',
  finished: 'successText',
  abandoned: 'mutedText',
} as const;

interface TimelineItemProps {
  read: ReadSummary;
  title: string;
  isFirst: boolean;
  isLast: boolean;
}

function TimelineItem({ read, title, isFirst, isLast }: TimelineItemProps) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const dotColor = colors[read.readEarlier ? 'mutedText' : DOT_COLORS[read.status]];
  const lineStyle = { backgroundColor: colors.border };
  return (
    <View role="listitem">
      <Touchable
        style={styles.item}
        onPress={() => navigation.navigate('Read', { readId: read.id })}
      >
        <View style={styles.track}>
          <View style={[styles.upperLine, !isFirst && lineStyle]} />
          <View
            style={[
              styles.dot,
              { borderColor: dotColor },
              read.status !== 'abandoned' && { backgroundColor: dotColor },
            ]}
          />
          <View style={[styles.lowerLine, !isLast && lineStyle]} />
        </View>
        <View style={[styles.texts, { borderColor: colors.border }, !isLast && styles.divider]}>
          <View style={styles.heading}>
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {read.rating === null ? (
              <Icon name="chevron-forward" size={17} color="mutedText" />
            ) : (
              <StarRow rating={read.rating} />
            )}
          </View>
          <AppText variant="caption" color="mutedText">
            {formatReadDates(read)}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {formatReadTotals(read)}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

/** Every read of a book, the latest first. */
export function ReadTimeline({ history }: { history: ReadHistory }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const readCount = history.reads.length;
  const shownReads = history.reads.slice(-shownCount).reverse();
  return (
    <View>
      <SectionHeader title={t('reads.history.title')} count={readCount || undefined}>
        <TextButton
          label={t('reads.history.add')}
          onPress={() => openSheet(<ReadFormSheet book={history.book} />)}
        />
      </SectionHeader>
      {readCount === 0 ? (
        <Card>
          <AppText color="mutedText">{t('reads.history.empty')}</AppText>
        </Card>
      ) : (
        <Card role="list" aria-label={t('reads.history.title')} style={styles.list}>
          {shownReads.map((read, index) => (
            <TimelineItem
              key={read.id}
              read={read}
              title={getReadTitle(history, read)}
              isFirst={index === 0}
              isLast={index === shownReads.length - 1}
            />
          ))}
        </Card>
      )}
      {readCount > shownCount && (
        <TextButton
          label={t('reads.history.showEarlier')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 0 },
  item: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center', gap: 3 },
  upperLine: { width: 2, height: 14 },
  dot: { width: 12, height: 12, borderWidth: 2, borderRadius: radii.full },
  lowerLine: { width: 2, flex: 1 },
  texts: { flex: 1, gap: 1, paddingVertical: 12 },
  divider: { borderBottomWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
