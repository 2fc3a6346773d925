import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import { clamp } from '@/domain/numbers';
import { getAxisMax } from '@/domain/stats/chartScale';
import type { Metric } from '@/domain/stats/totals';
import { formatMetric, formatShortMetric } from '@/i18n/statsLabels';
import { AppText } from '../ui/AppText';
import { AXIS_FONT, useChartWidth } from './chartMetrics';
import { ChartSlider } from './ChartSlider';

const VALUE_HEIGHT = 20;
const PLOT_HEIGHT = 104;
const BASELINE = VALUE_HEIGHT + 4 + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE + 20;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 32;

const estimateTextWidth = (...texts: string[]) =>
  6.5 * Math.max(...texts.map((text) => text.length));

interface Bar {
  value: number;
  /** The short label under the bar. */
  tick: string;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  metric: Metric;
  bars: Bar[];
  getBarName(index: number): string;
  /** Shown instead of the value axis when every value is 0. */
  emptyMessage: string;
  /** Defaults to the tallest bar. */
  selectedIndex: number | undefined;
  onSelect(index: number): void;
}

export function BarChart({
  label,
  metric,
  bars,
  getBarName,
  emptyMessage,
  onSelect,
  ...props
}: BarChartProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const width = useChartWidth();
  const values = bars.map((bar) => bar.value);
  const maxValue = Math.max(...values);
  const isEmpty = maxValue === 0;
  const selectedIndex = isEmpty ? -1 : (props.selectedIndex ?? values.indexOf(maxValue));
  const selectedValue = values[selectedIndex] ?? 0;

  const axisMax = getAxisMax(metric, maxValue);
  const gridLines = (isEmpty ? [] : [axisMax / 2, axisMax]).map((value) => ({
    y: BASELINE - (PLOT_HEIGHT * value) / axisMax,
    text: formatShortMetric(metric, value),
  }));
  const plotWidth = isEmpty
    ? width
    : width - 6 - estimateTextWidth(...gridLines.map((line) => line.text));
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.74);
  const tickInterval = Math.ceil(
    (estimateTextWidth(...bars.map((bar) => bar.tick)) + 8) / slotWidth,
  );
  const getBarHeight = (value: number) => Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / axisMax);
  /** Centres an item of `itemWidth` on a bar, as far as the chart's edges allow. */
  const getCenter = (index: number, itemWidth: number) =>
    clamp((index + 0.5) * slotWidth, itemWidth / 2, width - itemWidth / 2);

  const valueText = formatMetric(metric, selectedValue);
  const valueWidth = estimateTextWidth(valueText) + 10;
  const valueCenter = Math.min(getCenter(selectedIndex, valueWidth), plotWidth - valueWidth / 2);
  // The value sits above every bar that it spans, so that it hides none.
  const spannedValues = values.filter(
    (_, index) => Math.abs(getCenter(index, 0) - valueCenter) < (valueWidth + barWidth) / 2,
  );
  const valueTop = BASELINE - getBarHeight(Math.max(...spannedValues)) - 4 - VALUE_HEIGHT;

  const drawing = (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {gridLines.map(({ y, text }) => (
        <G key={y}>
          <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />
          <SvgText {...AXIS_FONT} x={width} y={y + 4} textAnchor="end" fill={colors.mutedText}>
            {text}
          </SvgText>
        </G>
      ))}
      {bars.map(({ value, tick }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <G key={index}>
            <Rect
              x={getCenter(index, barWidth) - barWidth / 2}
              y={BASELINE - getBarHeight(value)}
              width={barWidth}
              height={getBarHeight(value)}
              rx={Math.min(6, barWidth / 3, getBarHeight(value) / 2)}
              fill={
                value === 0
                  ? colors.inactiveFill
                  : isSelected
                    ? colors.accentText
                    : colors.accentFill
              }
              fillOpacity={isSelected ? 1 : isDark ? 0.85 : 0.6}
            />
            {(bars.length - 1 - index) % tickInterval === 0 && (
              <SvgText
                {...AXIS_FONT}
                x={getCenter(index, estimateTextWidth(tick))}
                y={BASELINE + 16}
                textAnchor="middle"
                fill={isSelected ? colors.text : colors.mutedText}
              >
                {tick}
              </SvgText>
            )}
          </G>
        );
      })}
      {!isEmpty && (
        <G>
          <Line
            x1={getCenter(selectedIndex, 0)}
            x2={getCenter(selectedIndex, 0)}
            y1={valueTop + VALUE_HEIGHT / 2}
            y2={BASELINE - getBarHeight(selectedValue)}
            stroke={colors.text}
          />
          <Rect
            x={valueCenter - valueWidth / 2}
            y={valueTop}
            width={valueWidth}
            height={VALUE_HEIGHT}
            rx={7}
            fill={colors.text}
          />
          <SvgText
            {...AXIS_FONT}
            x={valueCenter}
            y={valueTop + 14}
            textAnchor="middle"
            fill={colors.background}
          >
            {valueText}
          </SvgText>
        </G>
      )}
    </Svg>
  );

  if (isEmpty) {
    return (
      <View>
        {drawing}
        <View style={styles.emptyMessage}>
          <AppText variant="caption" color="mutedText" isCentered>
            {emptyMessage}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <ChartSlider
      label={label}
      itemCount={bars.length}
      selectedIndex={selectedIndex}
      valueText={t('stats.labeledValue', { label: getBarName(selectedIndex), value: valueText })}
      getIndexAt={({ x }) => Math.floor(x / slotWidth)}
      onSelect={onSelect}
    >
      {drawing}
    </ChartSlider>
  );
}

const styles = StyleSheet.create({
  emptyMessage: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BASELINE,
    justifyContent: 'center',
  },
});
