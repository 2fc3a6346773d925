import { collapseWhitespace } from '../../books/textKeys';
import { createDate, expandYear, getMonthNumber } from '../calendar';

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
    /highlight|markierung|subrayado|surlignement|evidenziazione|destaque|выделенный отрывок|标注|ハイライト/,
  ],
] as const;
const RANGE = /(\d{1,9})(?:(?:[-–]| t\/m )#?(\d{1,9}))?/.source;
const PAGE_PATTERN = new RegExp(`(?:page|seite|p[aá]gina|странице) ${RANGE}`);
const PAGE_SUFFIX_PATTERN = new RegExp(`${RANGE} ?(?:页|ページ)`);
const LOCATION_PATTERN = new RegExp(
  `(?:location|loc\\.|position|posición|emplacement|posizione|posição|locatie|мест[ео]|位置 ?(?:#|no\\.)) ?${RANGE}`,
);
const TIME = String.raw`(\d\d?):(\d\d)(?::(\d\d))?(?: ?([ap])\.? ?m\b)?`;
const DAY_FIRST_PATTERN = new RegExp(
  String.raw` (\d\d?)\.? (?:de )?([^\d ]+) (?:de )?(\d{4}|\d\d)\D+${TIME}`,
);
const MONTH_FIRST_PATTERN = new RegExp(String.raw` ([a-z]+) (\d\d?), (\d{4}|\d\d)\D+${TIME}`);
const NUMERIC_PATTERN = new RegExp(`(\\d{4})年(\\d\\d?)月(\\d\\d?)日\\D*${TIME}`);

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

/** Groups 4 to 7 of `match` are those of `TIME`. */
function toEpochMs(
  match: RegExpExecArray,
  yearDigits = '',
  month: number,
  day: number,
): number | null {
  const year = expandYear(yearDigits);
  const isAfternoon = match[7] === 'p' || /下午|午後/.test(match.input);
  const isMorning = match[7] === 'a' || /上午|午前/.test(match.input);
  const clockHour = Number(match[4]);
  const hour = isAfternoon || isMorning ? (clockHour % 12) + (isAfternoon ? 12 : 0) : clockHour;
  const minute = Number(match[5]);
  const second = Number(match[6] ?? 0);
  const isValid = createDate(year, month, day) && clockHour < 24 && minute < 60 && second < 60;
  return isValid ? new Date(year, month - 1, day, hour, minute, second).getTime() : null;
}

/** The timestamp is local time. Its weekday and zone name are ignored. */
function parseTimestamp(text: string): number | null {
  let match = MONTH_FIRST_PATTERN.exec(text);
  if (match) return toEpochMs(match, match[3], getMonthNumber(match[1] ?? ''), Number(match[2]));
  match = DAY_FIRST_PATTERN.exec(text);
  if (match) return toEpochMs(match, match[3], getMonthNumber(match[2] ?? ''), Number(match[1]));
  match = NUMERIC_PATTERN.exec(text);
  return match && toEpochMs(match, match[1], Number(match[2]), Number(match[3]));
}

/** Returns null if `line` names no known kind of entry. */
export function parseMetadataLine(line: string): ClippingMetadata | null {
  const text = collapseWhitespace(line).toLowerCase();
  const separatorIndex = text.lastIndexOf('|');
  const description = text.slice(0, separatorIndex);
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0];
  if (!kind) return null;
  return {
    kind,
    pages: toRange(PAGE_PATTERN.exec(description) ?? PAGE_SUFFIX_PATTERN.exec(description)),
    locations: toRange(LOCATION_PATTERN.exec(description)),
    createdAt: parseTimestamp(text.slice(separatorIndex + 1)),
  };
}
