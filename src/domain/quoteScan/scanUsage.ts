import type { LocalDate } from '../localDate';
import { defineSetting } from '../settings';

export const FREE_DAILY_QUOTE_LIMIT = 2;

interface ScanUsage {
  dayKey: LocalDate | null;
  quotesScanned: number;
}

export const scanUsageSetting = defineSetting<ScanUsage>('scanUsage', {
  dayKey: null,
  quotesScanned: 0,
});

export function countScannedOn(date: LocalDate, usage: ScanUsage): number {
  return usage.dayKey === date ? usage.quotesScanned : 0;
}
