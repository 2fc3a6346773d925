import { parseIsbn } from '@hushleaf/contract/isbn';
import type { CopyRow } from './copyRows';

const MAX_TEXT_LENGTH = 300;
const MAX_AUTHOR_COUNT = 10;
const MAX_PAGE_COUNT = 50_000;
const MAX_INTEGER = 2 ** 31 - 1;
const MAX_YEAR = new Date().getFullYear() + 2;

const KEY_PATTERN = /^\/(?:books|works|authors|[ab])\/(\w{1,60})$/;
/** A ratings or reading-log row: work key, edition key, rating or shelf, date. */
const EVENT_ROW_PATTERN = /^\/works\/(\w{1,60})\t[^\t]*\t[^\t]+\t\d{4}-\d\d-\d\d[^\t]*$/;
const YEAR_PATTERN = /(?<!\d)[12]\d{3}(?!\d)/g;
const ISBN_PATTERN = /(?<!\d)(?:97[89][- ]?)?(?:\d[- ]?){9}[\dX](?!\d)/gi;
/** Matches the 188 of "xi, 188 p., [16] p. of plates". "p. l." counts preliminary leaves. */
const PAGINATION_PATTERN = /(\d+(?:,\d{3})?) ?(?:pages|pp?)\b(?!\.? ?(?:l\.|of plates))/g;
/** Record types of the combined dump that hold no book data. */
const IGNORED_TYPE_PATTERN = /^\/type\/(?:delete|list|page|language|subject|series|tag)$/;

export type StagingTable = 'records' | 'authors' | 'redirects' | 'events';
export type ParsedRow =
  | {
      kind: 'works' | 'editions' | 'authors' | 'redirects' | 'ratings and reading-log entries';
      table: StagingTable;
      values: CopyRow;
    }
  | { kind: 'ignored' }
  | { kind: 'bad'; reason: string };

type JsonObject = Record<string, unknown>;

function readObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function readList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [value];
}

/** Returns NFC text without the NUL characters and lone surrogates that PostgreSQL rejects. */
function readText(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value).slice(0, MAX_TEXT_LENGTH).normalize('NFC');
  return (
    text
      .replace(/(?!\s)[\p{Cc}\p{Cs}]/gu, '')
      .replace(/\s+/g, ' ')
      .trim() || null
  );
}

/** Reads "OL1W" from "/works/OL1W" or from `{ key: "/works/OL1W" }`. */
function readKey(value: unknown): string | null {
  const path = readObject(value).key ?? value;
  return typeof path === 'string' ? (KEY_PATTERN.exec(path)?.[1] ?? null) : null;
}

function readPositiveInteger(value: unknown, maxValue: number): number | null {
  const number = typeof value === 'string' || typeof value === 'number' ? Number(value) : NaN;
  return Number.isInteger(number) && number >= 1 && number <= maxValue ? number : null;
}

function readTitle(record: JsonObject): string | null {
  const title = readText(record.title);
  if (!title) return null;
  const prefix = readText(record.title_prefix)?.replace(/(?<!['’-])$/, ' ') ?? '';
  const mainTitle = (title.startsWith(prefix) ? title : prefix + title).replace(/ [/:;=]$/, '');
  const subtitle = readText(record.subtitle);
  return readText(
    subtitle && !mainTitle.includes(subtitle) ? `${mainTitle}: ${subtitle}` : mainTitle,
  );
}

function readYear(value: unknown): number | null {
  const years = readText(value)?.match(YEAR_PATTERN)?.map(Number);
  return years?.find((year) => year <= MAX_YEAR) ?? null;
}

function readPageCount(record: JsonObject): number | null {
  const pageCount = readPositiveInteger(record.number_of_pages, MAX_PAGE_COUNT);
  if (pageCount) return pageCount;
  const [match, otherMatch] = (readText(record.pagination) ?? '').matchAll(PAGINATION_PATTERN);
  return otherMatch ? null : readPositiveInteger(match?.[1]?.replace(',', ''), MAX_PAGE_COUNT);
}

function readIsbns(record: JsonObject): (string | null)[] {
  return [...readList(record.isbn_13), ...readList(record.isbn_10)].flatMap((value) => {
    const text = readText(value) ?? '';
    return parseIsbn(text) ?? text.match(ISBN_PATTERN)?.map(parseIsbn) ?? [];
  });
}

/** Formats keys or ISBNs, which need no quoting, as a PostgreSQL array of distinct values. */
function formatArray(values: (string | null)[]): string {
  return `{${[...new Set(values)].filter(Boolean).join(',')}}`;
}

function parseBookRecord(
  kind: 'works' | 'editions',
  key: string,
  revision: number,
  record: JsonObject,
): ParsedRow {
  const title = readTitle(record);
  const parentKey = kind === 'editions' ? readKey(readList(record.works)[0]) : null;
  if (!title && !parentKey) return { kind: 'bad', reason: 'no title' };
  const authorKeys = readList(record.authors)
    .slice(0, MAX_AUTHOR_COUNT)
    .map((role) => readKey(readObject(role).author ?? role));
  const coverIds = readList(record.covers).map((id) => readPositiveInteger(id, MAX_INTEGER));
  const values = {
    key,
    revision,
    is_work: kind === 'works',
    // An edition without a work is its own work.
    work_key: parentKey ?? key,
    title,
    author_keys: formatArray(authorKeys),
    by_statement: readText(record.by_statement),
    year: readYear(record.first_publish_date ?? record.publish_date),
    cover_id: coverIds.find(Boolean) ?? null,
    page_count: readPageCount(record),
    isbn13s: formatArray(readIsbns(record)),
  };
  return { kind, table: 'records', values };
}

/** Parses one line of any Open Library dump into a row of a staging table. */
export function parseDumpRow(line: string): ParsedRow {
  const eventWorkKey = EVENT_ROW_PATTERN.exec(line)?.[1];
  if (eventWorkKey) {
    return {
      kind: 'ratings and reading-log entries',
      table: 'events',
      values: { work_key: eventWorkKey },
    };
  }
  const columns = line.split('\t');
  if (columns.length !== 5) return { kind: 'bad', reason: 'unexpected columns' };
  const [type = '', path, revisionText, , json = ''] = columns;
  let record: JsonObject;
  try {
    record = readObject(JSON.parse(json));
  } catch {
    return { kind: 'bad', reason: 'invalid JSON' };
  }
  if (IGNORED_TYPE_PATTERN.test(type)) return { kind: 'ignored' };

  const key = readKey(path);
  const revision = readPositiveInteger(revisionText, MAX_INTEGER) ?? 0;
  if (type === '/type/redirect') {
    const target = readKey(record.location);
    // Pages that are not books or authors have redirects too.
    if (!key || !target) return { kind: 'ignored' };
    return { kind: 'redirects', table: 'redirects', values: { key, revision, target } };
  }
  if (!/^\/type\/(?:work|edition|author)$/.test(type))
    return { kind: 'bad', reason: 'unknown type' };
  if (!key) return { kind: 'bad', reason: 'invalid key' };
  if (type === '/type/author') {
    const name = readText(record.name) ?? readText(record.personal_name);
    if (!name) return { kind: 'bad', reason: 'no name' };
    return { kind: 'authors', table: 'authors', values: { key, revision, name } };
  }
  return parseBookRecord(type === '/type/work' ? 'works' : 'editions', key, revision, record);
}
