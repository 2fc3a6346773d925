import { afterEach, expect, test, vi } from 'vitest';
import { formatDate, setFormatLocale } from '@/i18n/format';

afterEach(() => {
  vi.unstubAllEnvs();
  setFormatLocale('en');
});

test('formatDate follows the locale and keeps the day across time zones', () => {
  setFormatLocale('en-US');
  for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    vi.stubEnv('TZ', timeZone);
    expect(formatDate('2027-01-01')).toBe('Jan 1, 2027');
  }
  expect(formatDate('2027-01-01', { month: 'long' })).toBe('January');
  setFormatLocale('en-GB');
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});
