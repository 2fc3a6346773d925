import type { LocalDate } from '../localDate';
import { toStars } from '../rating';

export const METRICS = ['pageCount', 'readMs', 'finishedCount'] as const;
export type Metric = (typeof METRICS)[number];
export type Totals = Record<Metric, number>;

export interface DayTotals extends Totals {
  date: LocalDate;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `ratingCounts[index]` is the number of reads rated `index + 1` half stars. */
export function computeAverageStars(ratingCounts: number[]): number | null {
  const readCount = sumValues(ratingCounts);
  const starCount = sumValues(ratingCounts.map((count, index) => count * toStars(index + 1)));
  return readCount === 0 ? null : starCount / readCount;
}
