import { parseIsbn } from '@hushleaf/contract/isbn';
import type { BookFormat } from '../../books/book';
import { isNameSuffix } from '../../books/textKeys';
import { normalizeDigits, parseWholeNumber } from '../../numbers';
import { collapseWhitespace } from '../../text';

const DECIMAL_PATTERN = /^\d*([.,]\d+)?(e[+-]?\d+)?$/i;
const LINE_BREAK_TAG_PATTERN = /<\/?br\b[^<>]*>|<\/(?:p|div|li|blockquote|h[1-6])\s*>/gi;
const TAG_PATTERN = /<\/?[a-zA-Z][^<>]*>/g;
const ENTITY_PATTERN = /&(?:(amp|lt|gt|quot|apos|nbsp)|#(\d{1,7}|[xX][\da-fA-F]{1,6}));/g;
const NAMED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

/** Parses a number with a decimal point or comma. An empty cell is 0; any other text is null. */
export function parseDecimal(cell: string, maxValue: number): number | null {
  const text = cell && normalizeDigits(cell);
  const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : Infinity;
  return value <= maxValue ? value : null;
}

/** Like `parseDecimal` for an integer, which may have thousands separators: "1,225", "1.225,00". */
export function parseInteger(cell: string, maxValue: number): number | null {
  const value = cell ? parseWholeNumber(cell.replace(/[.,]00?$/, '')) : 0;
  if (value !== null && value <= maxValue) return value;
  const decimal = parseDecimal(cell, maxValue);
  return Number.isInteger(decimal) ? decimal : null;
}

/** `mayLackZeros` restores the leading zeros that a spreadsheet drops from an ISBN-10. */
export function parseIsbnCell(cell: string, mayLackZeros = false): string | null {
  const value = cell.replace(/[="'\s-]/g, '').replace(/[.,]00?$/, '');
  if (!value) return null;
  return parseIsbn(mayLackZeros && /^\d{7,9}$/.test(value) ? value.padStart(10, '0') : value);
}

export function parseFormat(cell: string): BookFormat {
  if (/audio|audible|mp3/i.test(cell)) return 'audio';
  return /kindle|e-?book|nook|digital/i.test(cell) ? 'ebook' : 'print';
}

export function splitList(cell: string): string[] {
  return cell ? cell.split(',').map(collapseWhitespace).filter(Boolean) : [];
}

/** Like `splitList`, but a suffix such as "Jr." stays with the name before it. */
export function splitNames(cell: string): string[] {
  const names: string[] = [];
  for (const item of splitList(cell)) {
    names.push(names.length > 0 && isNameSuffix(item) ? `${names.pop()}, ${item}` : item);
  }
  return names;
}

function decodeEntity(entity: string, name?: string, digits?: string): string {
  if (name) return NAMED_ENTITIES[name] ?? entity;
  const codePoint = Number(`0${digits}`);
  const isScalar =
    codePoint > 0 && codePoint <= 0x10ffff && (codePoint < 0xd800 || codePoint > 0xdfff);
  return isScalar ? String.fromCodePoint(codePoint) : entity;
}

export function convertHtmlToText(html: string): string {
  if (!html) return '';
  return html
    .replace(LINE_BREAK_TAG_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .replace(ENTITY_PATTERN, decodeEntity)
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
