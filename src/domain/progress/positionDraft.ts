import { normalizeDigits, parseWholeNumber } from '../numbers';
import type { PositionRange } from './readLog';

/** A position as the reader is typing it. For audio, `text` holds the minutes. */
export interface PositionDraft {
  unit: 'page' | 'percent' | 'time';
  text: string;
  hoursText: string;
}

/** Rounds to a whole percent, but reaches 100 only at the end. */
export function toPercent(position: number, length: number): number {
  return Math.min(Math.round((position / length) * 100), position < length ? 99 : Infinity);
}

export function createPositionDraft(
  unit: PositionDraft['unit'],
  position: number,
  length: number | null,
): PositionDraft {
  const value = { page: position, percent: toPercent(position, length ?? 1), time: position % 60 }[
    unit
  ];
  return { unit, text: String(value), hoursText: String(Math.floor(position / 60)) };
}

function parsePercent(text: string, length: number, range: PositionRange): number | null {
  const match = /^(\d{1,3}(?:[.,]\d*)?) ?%?$/.exec(normalizeDigits(text));
  if (!match?.[1]) return null;
  const percent = Number(match[1].replace(',', '.'));
  const position = Math.round((percent / 100) * length);
  // The rounded percent of a bound can convert to a page just outside the range.
  if (position < range.min && percent >= toPercent(range.min, length)) return range.min;
  if (position > range.max && percent <= toPercent(range.max, length)) return range.max;
  return position;
}

/** Converts `draft` to pages or minutes. Returns null if it is not a number. */
export function parsePositionDraft(
  { unit, text, hoursText }: PositionDraft,
  length: number | null,
  range: PositionRange,
): number | null {
  if (unit === 'page') return parseWholeNumber(text);
  if (unit === 'percent') return length === null ? null : parsePercent(text, length, range);
  if (`${hoursText}${text}`.trim() === '') return null;
  const hours = parseWholeNumber(hoursText.trim() || '0');
  const minutes = parseWholeNumber(text.trim() || '0');
  return hours === null || minutes === null ? null : hours * 60 + minutes;
}
