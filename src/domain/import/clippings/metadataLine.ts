import { expandYear, getMonthNumber, isValidDate } from '../calendar';
import { memoizeLastCall } from './memoizeLastCall';

/** Both ends are included. */
export interface NumberRange {
  start: number;
  end: number;
}

export interface ClippingMetadata {
  kind: 'bookmark' | 'note' | 'highlight';
  pages: NumberRange | null;
  locations: NumberRange | null;
  /** Null if the timestamp cannot be read. */
  createdAt: number | null;
}

// Languages: en, de, es, fr, it, pt, nl, ru, zh, ja.
const BOOKMARK_PATTERN =
  /bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|закладка|书签|ブックマーク/i;
const BOOKMARK_OR_NOTE_PATTERN = new RegExp(
  `${BOOKMARK_PATTERN.source}|not(?:e|a|iz|itie)|заметка|笔记|メモ`,
  'i',
);
const HIGHLIGHT_PATTERN =
  /highlight|markierung|subrayado|surlignement|evidenziazione|destaque|выделенный\s+отрывок|标注|ハイライト/i;
const RANGE = /(\d{1,9})(?:(?:[-–]|\s+t\/m\s+)#?(\d{1,9}))?/.source;
const PAGE_PATTERN = new RegExp(`(?:page|seite|p[aá]gina|странице)\\s+${RANGE}`, 'i');
const PAGE_SUFFIX_PATTERN = new RegExp(`${RANGE}\\s*(?:页|ページ)`);
const LOCATION_PATTERN = new RegExp(
  `(?:location|loc\\.|position|posición|emplacement|posizione|posição|locatie|мест[ео]|位置\\s*(?:#|no\\.))\\s*${RANGE}`,
  'i',
);
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u3099\u309a]/;
const TIME_PATTERN = /(\d\d?):(\d\d)(?::(\d\d))?(?:\s*([aApP])\.?\s*[mM]\b)?/;
const DAY_FIRST_PATTERN = /\b(\d\d?)\.?\s+(?:de\s+)?([^\d\s]+)\s+(?:de\s+)?(\d{4}|\d\d)\b/i;
const MONTH_FIRST_PATTERN = /\s([a-z]+)\s+(\d\d?),\s+(\d{4}|\d\d)\b/i;
const NUMERIC_PATTERN = /(\d{4})年(\d\d?)月(\d\d?)日/;

/** What a timestamp says before its time. Chinese and Japanese put AM or PM there. */
interface DateFields {
  year: number;
  month: number;
  day: number;
  meridiem?: 'A' | 'P';
}

/** Converts ASCII digits that a pattern has matched, without the general parsing of `Number`. */
function parseDigits(digits = ''): number {
  let value = 0;
  for (let index = 0; index < digits.length; index++)
    value = value * 10 + digits.charCodeAt(index) - 0x30;
  return value;
}

function findKind(description: string): ClippingMetadata['kind'] | null {
  if (BOOKMARK_OR_NOTE_PATTERN.test(description))
    return BOOKMARK_PATTERN.test(description) ? 'bookmark' : 'note';
  return HIGHLIGHT_PATTERN.test(description) ? 'highlight' : null;
}

/** An end with fewer digits than the start is abbreviated: "1298-02" is 1298 to 1302. */
function toRange(match: RegExpExecArray | null): NumberRange | null {
  if (!match) return null;
  const startDigits = match[1] ?? '';
  const endDigits = match[2] ?? startDigits;
  const start = parseDigits(startDigits);
  let end = parseDigits(endDigits);
  if (endDigits.length < startDigits.length) {
    const modulus = 10 ** endDigits.length;
    end += start - (start % modulus);
    if (end < start) end += modulus;
  }
  return { start, end: Math.max(start, end) };
}

function parseDateFields(text: string): DateFields | null {
  let match = MONTH_FIRST_PATTERN.exec(text);
  if (match)
    return {
      year: expandYear(match[3]),
      month: getMonthNumber(match[1] ?? ''),
      day: parseDigits(match[2]),
    };
  match = DAY_FIRST_PATTERN.exec(text);
  if (match)
    return {
      year: expandYear(match[3]),
      month: getMonthNumber(match[2] ?? ''),
      day: parseDigits(match[1]),
    };
  match = NUMERIC_PATTERN.exec(text);
  if (!match) return null;
  const meridiem = /下午|午後/.test(text) ? 'P' : /上午|午前/.test(text) ? 'A' : undefined;
  return {
    year: parseDigits(match[1]),
    month: parseDigits(match[2]),
    day: parseDigits(match[3]),
    meridiem,
  };
}

/** `time` is a match of `TIME_PATTERN`, in local time. */
function toEpochMs(date: DateFields, time: RegExpExecArray): number | null {
  const meridiem = time[4] ?? date.meridiem;
  const clockHour = parseDigits(time[1]);
  const hour = meridiem
    ? (clockHour % 12) + (meridiem === 'P' || meridiem === 'p' ? 12 : 0)
    : clockHour;
  const minute = parseDigits(time[2]);
  const second = parseDigits(time[3]);
  if (clockHour > 23 || minute > 59 || second > 59) return null;
  if (!isValidDate(date.year, date.month, date.day)) return null;
  return new Date(date.year, date.month - 1, date.day, hour, minute, second).getTime();
}

/** Returns a parser for the metadata lines of one file. It gives null for an unknown kind of entry. */
export function createMetadataParser(): (line: string) => ClippingMetadata | null {
  // The file is chronological, so consecutive entries usually have the same date.
  const parseDate = memoizeLastCall(parseDateFields);

  function parseTimestamp(text: string): number | null {
    const time = TIME_PATTERN.exec(text);
    if (!time) return null;
    const date = parseDate(text.slice(0, time.index));
    return date && toEpochMs(date, time);
  }

  return (text) => {
    const line = COMBINING_MARK_PATTERN.test(text) ? text.normalize('NFC') : text;
    const separatorIndex = line.lastIndexOf('|');
    const description = line.slice(0, separatorIndex);
    const kind = findKind(description);
    if (!kind) return null;
    return {
      kind,
      pages: toRange(PAGE_PATTERN.exec(description) ?? PAGE_SUFFIX_PATTERN.exec(description)),
      locations: toRange(LOCATION_PATTERN.exec(description)),
      createdAt: parseTimestamp(line.slice(separatorIndex + 1)),
    };
  };
}
