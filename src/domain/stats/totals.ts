import { type LocalDate, MINUTE_MS } from '../localDate';
import { sumValues } from '../numbers';
import { toStars } from '../rating';

export const METRICS = ['pageCount', 'readMs', 'finishedCount'] as const;
export type Metric = (typeof METRICS)[number];
export type Totals = Record<Metric, number>;

export interface DayTotals extends Totals {
  date: LocalDate;
}

/** `ratingCounts[index]` is the number of reads rated `index + 1` half stars. */
export function computeAverageStars(ratingCounts: number[]): number | null {
  const readCount = sumValues(ratingCounts);
  const starCount = sumValues(ratingCounts.map((count, index) => count * toStars(index + 1)));
  return readCount === 0 ? null : starCount / readCount;
}

const MIN_CHANGE_FRACTION = 0.01;
const MAX_CHANGE_FRACTION = 10;

/**
 * Compares two totals as they are shown, so time counts in whole minutes. `fraction` is null where
 * a percentage is undefined, rounds to zero or is too large to be useful.
 */
export function computeChange(metric: Metric, value: number, baseline: number) {
  const truncateValue = (total: number) =>
    metric === 'readMs' ? total - (total % MINUTE_MS) : total;
  const change = truncateValue(value) - truncateValue(baseline);
  const fraction = Math.abs(change) / truncateValue(baseline);
  return {
    direction: change > 0 ? 'up' : change < 0 ? 'down' : 'unchanged',
    difference: Math.abs(change),
    fraction: fraction >= MIN_CHANGE_FRACTION && fraction < MAX_CHANGE_FRACTION ? fraction : null,
  } as const;
}
