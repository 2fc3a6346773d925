import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { sumValues } from '@/domain/numbers';
import { computeAverageStars } from '@/domain/stats/totals';
import { formatNumber } from '@/i18n/format';
import { formatShortMetric } from '@/i18n/statsLabels';
import type { YearStats } from '@/services/stats/statsService';
import { statsColors } from '@/theme/statsColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';

interface TileProps {
  icon: IconName;
  iconColor: string;
  /** The name of the value, for screen readers. */
  label: string;
  value: string;
  caption: string;
}

function Tile({ icon, iconColor, label, value, caption }: TileProps) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="group"
      aria-label={t('stats.labeledValue', { label, value })}
      style={styles.tile}
    >
      <Ionicons aria-hidden name={icon} size={20} color={iconColor} style={styles.icon} />
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="mutedText">
        {caption}
      </AppText>
    </Card>
  );
}

export function TotalTiles({ stats: { months, ratingCounts } }: { stats: YearStats }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pageCount = sumValues(months.map((month) => month.pageCount));
  const averageStars = computeAverageStars(ratingCounts);
  return (
    <View style={styles.tiles}>
      <Tile
        icon="document-text"
        iconColor={statsColors.pages}
        label={t('stats.metrics.pageCount')}
        value={formatNumber(pageCount)}
        caption={t('stats.tiles.pages', { count: pageCount })}
      />
      <Tile
        icon="time"
        iconColor={colors.accentFill}
        label={t('stats.metrics.readMs')}
        value={formatShortMetric('readMs', sumValues(months.map((month) => month.readMs)))}
        caption={t('stats.tiles.time')}
      />
      <Tile
        icon="star"
        iconColor={colors.star}
        label={t('stats.tiles.averageRating')}
        value={
          averageStars === null
            ? t('stats.tiles.noRating')
            : formatNumber(averageStars, { minimumFractionDigits: 1, maximumFractionDigits: 1 })
        }
        caption={t('stats.tiles.rating')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '31%', paddingVertical: 12, paddingRight: 8 },
  icon: { marginBottom: 6 },
});
