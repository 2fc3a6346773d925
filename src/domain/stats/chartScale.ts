import { HOUR_MS, MINUTE_MS } from '../localDate';
import type { Metric, Totals } from './totals';

const ROUND_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

function roundUpStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, value)));
  const steps = ROUND_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= value) ?? 10 * magnitude;
}

/** Returns the top of a value axis that holds `maxValue`. It and its half are round numbers. */
export function getAxisMax(metric: Metric, maxValue: number): number {
  const unit = metric !== 'readMs' ? 1 : maxValue > HOUR_MS ? HOUR_MS : MINUTE_MS;
  return 2 * unit * roundUpStep(maxValue / unit / 2);
}

/** Pages or minutes from which a day has intensity 1, 2, 3 and 4. */
const INTENSITY_THRESHOLDS = [0, 15, 30, 60];

/** Grades a day for the calendar, from 0 (no totals) to 4. */
export function getIntensity(totals: Totals | undefined): number {
  if (!totals) return 0;
  const amount = Math.max(totals.pageCount, totals.readMs / MINUTE_MS);
  return INTENSITY_THRESHOLDS.filter((threshold) => amount >= threshold).length;
}
