import { collapseWhitespace } from '../../books/textKeys';
import { createDate, expandYear, getMonthNumber } from '../calendar';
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

// The patterns apply to lower-cased text. Languages: en, de, es, fr, it, pt, nl, ru, zh, ja.
const KIND_PATTERNS = [
  [
    'bookmark',
    /bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|закладка|书签|ブックマーク/,
  ],
  ['note', /note|notiz|nota|notitie|заметка|笔记|メモ/],
  [
    'highlight',
    /highlight|markierung|subrayado|surlignement|evidenziazione|destaque|выделенный\s+отрывок|标注|ハイライト/,
  ],
] as const;
const RANGE = /(\d{1,9})(?:(?:[-–]|\s+t\/m\s+)#?(\d{1,9}))?/.source;
const PAGE_PATTERN = new RegExp(`(?:page|seite|p[aá]gina|странице)\\s+${RANGE}`);
const PAGE_SUFFIX_PATTERN = new RegExp(`${RANGE}\\s*(?:页|ページ)`);
const LOCATION_PATTERN = new RegExp(
  `(?:location|loc\\.|position|posición|emplacement|posizione|posição|locatie|мест[ео]|位置\\s*(?:#|no\\.))\\s*${RANGE}`,
);
const TIME_PATTERN = /(\d\d?):(\d\d)(?::(\d\d))?(?:\s*([aApP])\.?\s*[mM]\b)?/;
const DAY_FIRST_PATTERN = / (\d\d?)\.? (?:de )?([^\d ]+) (?:de )?(\d{4}|\d\d)\D*$/;
const MONTH_FIRST_PATTERN = / ([a-z]+) (\d\d?), (\d{4}|\d\d)\D*$/;
const NUMERIC_PATTERN = /(\d{4})年(\d\d?)月(\d\d?)日/;

/** What a timestamp says before its time. Chinese and Japanese put AM or PM there. */
interface DateFields {
  year: number;
  month: number;
  day: number;
  meridiem: 'a' | 'p' | undefined;
}

/** An end with fewer digits than the start is abbreviated: "1298-02" is 1298 to 1302. */
function toRange(match: RegExpExecArray | null): NumberRange | null {
  if (!match) return null;
  const startDigits = match[1] ?? '';
  const endDigits = match[2] ?? startDigits;
  const start = Number(startDigits);
  let end = Number(endDigits);
  if (endDigits.length < startDigits.length) {
    const modulus = 10 ** endDigits.length;
    end += start - (start % modulus);
    if (end < start) end += modulus;
  }
  return { start, end: Math.max(start, end) };
}

function parseDateFields(dateText: string): DateFields | null {
  const text = collapseWhitespace(dateText).toLowerCase();
  const meridiem = /下午|午後/.test(text) ? 'p' : /上午|午前/.test(text) ? 'a' : undefined;
  function createFields(yearDigits = '', month: number, day: number): DateFields | null {
    const year = expandYear(yearDigits);
    return createDate(year, month, day) ? { year, month, day, meridiem } : null;
  }
  let match = MONTH_FIRST_PATTERN.exec(text);
  if (match) return createFields(match[3], getMonthNumber(match[1] ?? ''), Number(match[2]));
  match = DAY_FIRST_PATTERN.exec(text);
  if (match) return createFields(match[3], getMonthNumber(match[2] ?? ''), Number(match[1]));
  match = NUMERIC_PATTERN.exec(text);
  return match && createFields(match[1], Number(match[2]), Number(match[3]));
}

/** `time` is a match of `TIME_PATTERN`, in local time. */
function toEpochMs(date: DateFields, time: RegExpExecArray): number | null {
  const meridiem = time[4]?.toLowerCase() ?? date.meridiem;
  const clockHour = Number(time[1]);
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const minute = Number(time[2]);
  const second = Number(time[3] ?? 0);
  if (clockHour > 23 || minute > 59 || second > 59) return null;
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

  return (line) => {
    const separatorIndex = line.lastIndexOf('|');
    const description = line.slice(0, separatorIndex).toLowerCase();
    const kind = KIND_PATTERNS.find((entry) => entry[1].test(description))?.[0];
    if (!kind) return null;
    return {
      kind,
      pages: toRange(PAGE_PATTERN.exec(description) ?? PAGE_SUFFIX_PATTERN.exec(description)),
      locations: toRange(LOCATION_PATTERN.exec(description)),
      createdAt: parseTimestamp(line.slice(separatorIndex + 1)),
    };
  };
}
