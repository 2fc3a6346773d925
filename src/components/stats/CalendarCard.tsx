import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import { clamp } from '@/domain/numbers';
import {
  CALENDAR_BANDS,
  type CalendarCell,
  createCalendarLayout,
  WEEKS_PER_BAND,
} from '@/domain/stats/calendarLayout';
import { getIntensity } from '@/domain/stats/chartScale';
import { addUnits } from '@/domain/stats/periods';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useToday } from '@/hooks/useToday';
import { formatDate, joinDetails } from '@/i18n/format';
import { formatMetric, formatMonth } from '@/i18n/statsLabels';
import type { YearStats } from '@/services/stats/statsService';
import { AppText } from '../ui/AppText';
import { ChartCard } from './ChartCard';
import { AXIS_FONT, useChartWidth } from './chartMetrics';
import { ChartSlider } from './ChartSlider';

const WEEKDAY_WIDTH = 16;
const MONTH_HEIGHT = 26;
const CELL_GAP = 2;
const CELL_RADIUS = 2;
/** Monday, Wednesday and Friday, whose initials are unambiguous. */
const LABELED_WEEKDAYS = [1, 3, 5];
const INTENSITY_OPACITIES = [1, 0.28, 0.5, 0.74, 1];
const FUTURE_OPACITY = 0.4;

type CalendarProps = Pick<YearStats, 'year' | 'days'>;

function useCalendarGeometry() {
  const width = useChartWidth();
  const pitch = (width - WEEKDAY_WIDTH) / WEEKS_PER_BAND;
  const bandHeight = MONTH_HEIGHT + 7 * pitch;
  return {
    width,
    height: CALENDAR_BANDS.length * bandHeight,
    cellSize: pitch - CELL_GAP,
    getOrigin: ({ band, column, row }: CalendarCell) => ({
      x: WEEKDAY_WIDTH + column * pitch,
      y: band * bandHeight + MONTH_HEIGHT + row * pitch,
    }),
    getCellAt: ({ x, y }: { x: number; y: number }): CalendarCell => ({
      band: Math.floor(y / bandHeight),
      column: clamp(Math.floor((x - WEEKDAY_WIDTH) / pitch), 0, WEEKS_PER_BAND - 1),
      row: clamp(Math.floor(((y % bandHeight) - MONTH_HEIGHT) / pitch), 0, 6),
    }),
  };
}

function useIntensityShades() {
  const { colors } = useAppTheme();
  return INTENSITY_OPACITIES.map((opacity, intensity) => ({
    opacity,
    color: intensity === 0 ? colors.border : colors.accentText,
  }));
}

/** Draws all days of one intensity as one path, so the year takes six shapes and not 365. */
const CalendarGrid = memo(function CalendarGrid({
  year,
  days,
  lastIndex,
}: CalendarProps & { lastIndex: number }) {
  const { colors } = useAppTheme();
  const { width, cellSize, getOrigin } = useCalendarGeometry();
  const shades = [...useIntensityShades(), { color: colors.border, opacity: FUTURE_OPACITY }];
  const firstWeekday = useFirstWeekday();
  const layout = createCalendarLayout(year, firstWeekday);
  const daysByIndex = new Map(days.map((day) => [layout.getDateIndex(day.date), day]));

  const side = (cellSize - 2 * CELL_RADIUS).toFixed(2);
  const buildCorner = (signX: number, signY: number) =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${signX * CELL_RADIUS} ${signY * CELL_RADIUS}`;
  const outline = `h${side}${buildCorner(1, 1)}v${side}${buildCorner(-1, 1)}h-${side}${buildCorner(-1, -1)}v-${side}${buildCorner(1, -1)}z`;
  const paths = shades.map(() => '');
  for (let index = 0; index < layout.dayCount; index++) {
    const { x, y } = getOrigin(layout.getCell(index));
    const shadeIndex = index > lastIndex ? shades.length - 1 : getIntensity(daysByIndex.get(index));
    paths[shadeIndex] += `M${(x + CELL_RADIUS).toFixed(2)} ${y.toFixed(2)}${outline}`;
  }

  const monthLabels = Array.from({ length: 12 }, (_, month) => {
    // The 7th lies in the first week that starts within the month. January has the first column.
    const date = addUnits(layout.getDate(month === 0 ? 0 : 6), 'month', month);
    const { x, y } = getOrigin({ ...layout.getCell(layout.getDateIndex(date)), row: 0 });
    return { x: Math.min(x, width - 20), y: y - 5, text: formatMonth(date, 'short') };
  });
  const weekdayLabels = LABELED_WEEKDAYS.flatMap((weekday) => {
    const row = (weekday - firstWeekday + 7) % 7;
    const date = layout.getDate(layout.getCellIndex({ band: 1, column: 0, row }));
    const text = formatDate(date, { weekday: 'narrow' });
    return CALENDAR_BANDS.map((band) => ({
      x: 0,
      y: getOrigin({ band, column: 0, row }).y + cellSize / 2 + 4,
      text,
    }));
  });

  return (
    <>
      {shades.map(({ color, opacity }, index) =>
        paths[index] ? (
          <Path key={index} d={paths[index]} fill={color} fillOpacity={opacity} />
        ) : null,
      )}
      {[...monthLabels, ...weekdayLabels].map(({ text, ...position }, index) => (
        <SvgText key={index} {...AXIS_FONT} {...position} fill={colors.mutedText}>
          {text}
        </SvgText>
      ))}
    </>
  );
});

function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="tiny" color="mutedText">
        {t('stats.calendar.less')}
      </AppText>
      {useIntensityShades().map(({ color, opacity }, intensity) => (
        <View key={intensity} style={[styles.swatch, { backgroundColor: color, opacity }]} />
      ))}
      <AppText variant="tiny" color="mutedText">
        {t('stats.calendar.more')}
      </AppText>
    </View>
  );
}

export function CalendarCard({ year, days }: CalendarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useToday();
  const { width, height, cellSize, getOrigin, getCellAt } = useCalendarGeometry();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const layout = createCalendarLayout(year, useFirstWeekday());
  const todayIndex = clamp(layout.getDateIndex(today), 0, layout.dayCount - 1);
  // After westward travel, the last reading day can be tomorrow.
  const lastReadingDay = days.at(-1);
  const lastIndex = Math.max(
    todayIndex,
    lastReadingDay ? layout.getDateIndex(lastReadingDay.date) : 0,
  );
  const selectedIndex = Math.min(chosenIndex ?? todayIndex, lastIndex);
  const date = layout.getDate(selectedIndex);
  const dateText = formatDate(date, { weekday: 'short', day: 'numeric', month: 'long' });
  const day = days.find((candidate) => candidate.date === date);
  const summary = day
    ? joinDetails(
        day.pageCount > 0 && formatMetric('pageCount', day.pageCount),
        day.readMs > 0 && formatMetric('readMs', day.readMs),
        day.finishedCount > 0 && t('stats.calendar.finished', { count: day.finishedCount }),
      ) || t('stats.calendar.streakOnly')
    : t('stats.calendar.noReading');

  return (
    <ChartCard
      title={t('stats.calendar.title')}
      accessory={
        <AppText color="mutedText">{t('stats.calendar.dayCount', { count: days.length })}</AppText>
      }
    >
      <ChartSlider
        label={t('stats.calendar.chart')}
        itemCount={lastIndex + 1}
        selectedIndex={selectedIndex}
        valueText={t('stats.labeledValue', { label: dateText, value: summary })}
        getIndexAt={(point) => layout.getCellIndex(getCellAt(point))}
        onSelect={setChosenIndex}
      >
        <Svg aria-hidden width={width} height={height}>
          <CalendarGrid year={year} days={days} lastIndex={lastIndex} />
          <Rect
            {...getOrigin(layout.getCell(selectedIndex))}
            width={cellSize}
            height={cellSize}
            rx={CELL_RADIUS}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        </Svg>
      </ChartSlider>
      <View style={styles.footer}>
        <AppText variant="captionStrong">{dateText}</AppText>
        <CalendarLegend />
      </View>
      <AppText variant="caption" color="mutedText">
        {summary}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 10,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: CELL_RADIUS },
});
