import { toAuthorKey, toTextKey } from './textKeys';

const SERIES_PATTERN = /(?:#\s*|\bbook\s+)(\d+(?:\.\d+)?(?:-\d+(?:\.\d+)?)?)/i;
const EDITION_PATTERN = /\b(?:edition|classics)\s*$/i;

export interface TitleParts {
  /** The title without edition suffixes and without at most one series suffix. */
  baseTitle: string;
  /** `baseTitle` without its subtitle. */
  mainTitle: string;
  /** Content of the series suffix, such as "Dune, #1". */
  series: string | null;
}

export function splitTitle(title: string): TitleParts {
  let baseTitle = title.trim();
  let series: string | null = null;
  while (baseTitle.endsWith(')')) {
    const index = baseTitle.lastIndexOf('(');
    const suffix = baseTitle.slice(index + 1, -1);
    if (index <= 0 || suffix.includes(')')) break;
    if (series === null && SERIES_PATTERN.test(suffix)) series = suffix;
    else if (!EDITION_PATTERN.test(suffix)) break;
    baseTitle = baseTitle.slice(0, index).trimEnd();
  }
  return { baseTitle, mainTitle: baseTitle.split(/[:：]/, 1)[0]?.trim() || baseTitle, series };
}

/** Returns the key that editions of one book share: base title and first author. */
export function toMatchKey(book: { title: string; authors: string[] }): string {
  return `${toTextKey(splitTitle(book.title).baseTitle)}|${toAuthorKey(book.authors[0] ?? '')}`;
}

/** Whether `text`, the content of trailing parentheses, is a series or edition suffix. */
export function isTitleSuffix(text: string): boolean {
  return SERIES_PATTERN.test(text) || EDITION_PATTERN.test(text);
}

/** Returns the text key of the series suffix of `title`, or an empty string if it has none. */
export function toSeriesKey(title: string): string {
  const { series } = splitTitle(title);
  return series ? toTextKey(series) : '';
}

/** Returns the first volume number of a series suffix, such as "1", "2.5" or "1-3". */
export function getVolume(series: string): string | null {
  return SERIES_PATTERN.exec(series)?.[1] ?? null;
}
