export const MONTHS_PER_YEAR = 12;

/** Returns the whole percentage that a year saves over 12 months, rounded down and at least 0. */
export function getYearlySavingPercent(monthlyAmount: number, yearlyAmount: number): number {
  // Integer micros keep an exact saving, such as 50%, from being rounded down to 49%.
  const fullMicros = Math.round(monthlyAmount * 1e6) * MONTHS_PER_YEAR;
  const savedMicros = fullMicros - Math.round(yearlyAmount * 1e6);
  return savedMicros > 0 ? Math.floor((100 * savedMicros) / fullMicros) : 0;
}
