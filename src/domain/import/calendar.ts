import type { LocalDate } from '../localDate';

const MONTH_NAMES_BY_LANGUAGE = [
  'january february march april may june july august september october november december',
  'januar februar märz april mai juni juli august september oktober november dezember',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'januari februari maart april mei juni juli augustus september oktober november december',
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
];

/** Month numbers by name and by every prefix of three or more letters; 0 if a prefix is ambiguous. */
const monthsByName = new Map([
  ['mrz', 3],
  ['mrt', 3],
]);
for (const names of MONTH_NAMES_BY_LANGUAGE) {
  names.split(' ').forEach((name, index) => {
    for (let length = 3; length <= name.length; length++) {
      const prefix = name.slice(0, length);
      const month = index + 1;
      monthsByName.set(prefix, (monthsByName.get(prefix) ?? month) === month ? month : 0);
    }
  });
}

/** Returns 1 to 12 for a month's name or abbreviation in any supported language, otherwise 0. */
export function getMonthNumber(name: string): number {
  return monthsByName.get(name.toLowerCase()) ?? 0;
}

/** Whether the date exists and `year` has four digits. */
export function isValidDate(year: number, month: number, day: number): boolean {
  return (
    year >= 1000 &&
    year < 9999 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || Date.UTC(year, month - 1, day) < Date.UTC(year, month))
  );
}

export function createDate(year: number, month: number, day: number): LocalDate | null {
  if (!isValidDate(year, month, day)) return null;
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** Two-digit years 00 to 69 are 20YY, and 70 to 99 are 19YY. */
export function expandYear(digits = ''): number {
  const year = Number(digits);
  return digits.length === 2 ? year + (year < 70 ? 2000 : 1900) : year;
}
