import { ITEMS_PER_STEP, type Steps } from '../../steps';
import { collapseWhitespace } from '../../text';
import { findEnd, normalizeLineEnds } from '../fileText';
import { memoizeLastCall } from './memoizeLastCall';
import { type ClippingMetadata, createMetadataParser } from './metadataLine';

const SEPARATOR_PATTERN = /={10}[^\S\n]*(?:\n|$)/y;
const LIMIT_MESSAGE_PATTERN = /^<[^<>=/]{10,}>$/;
const LIMIT_KEYWORD_PATTERN = /clipping limit|上限/i;

export type EntrySkipReason = 'unreadable' | 'bookmark' | 'empty' | 'clippingLimit';

/** A highlight or a note. */
export interface Clipping extends ClippingMetadata {
  titleLine: string;
  text: string;
}

export interface ClippingsFile {
  format: 'clippings';
  entryCount: number;
  clippings: Clipping[];
  skipCounts: Record<EntrySkipReason, number>;
}

/** Removes the message that a Kindle appends to the highlight that reaches a publisher's limit. */
function removeLimitMessage(body: string): string {
  const index = body[body.length - 1] === '>' ? body.lastIndexOf('<') : -1;
  return index > 0 && LIMIT_KEYWORD_PATTERN.test(body.slice(index))
    ? body.slice(0, index).trimEnd()
    : body;
}

/** Finds the first line that starts with a dash and whitespace and contains a vertical bar. */
function findMetadataLine(block: string): { start: number; text: string } | null {
  for (let start = 0; start < block.length; start = findEnd(block, '\n', start) + 1) {
    if (block[start] !== '-' && block[start] !== '–') continue;
    const text = block.slice(start, findEnd(block, '\n', start));
    if (text[1]?.trim() === '' && text.includes('|')) return { start, text };
  }
  return null;
}

function parseEntry(
  block: string,
  collapseTitle: (text: string) => string,
  parseMetadataLine: (line: string) => ClippingMetadata | null,
): Clipping | EntrySkipReason {
  const line = findMetadataLine(block);
  if (!line) return 'unreadable';
  const titleLine = collapseTitle(block.slice(0, line.start));
  const metadata = parseMetadataLine(line.text);
  if (!titleLine || !metadata) return 'unreadable';
  const { kind, pages, locations, createdAt } = metadata;
  if (kind === 'bookmark') return kind;
  const body = normalizeLineEnds(block.slice(line.start + line.text.length).trim());
  if (!body) return 'empty';
  if (kind === 'highlight' && body[0] === '<' && LIMIT_MESSAGE_PATTERN.test(body))
    return 'clippingLimit';
  return {
    kind,
    pages,
    locations,
    createdAt,
    titleLine,
    text: kind === 'note' ? body : removeLimitMessage(body),
  };
}

/** Finds the next separator line from `offset`. The last entry may end without one. */
function findSeparator(text: string, offset: number): { start: number; end: number } {
  for (let start = text.indexOf('=', offset); start >= 0; start = text.indexOf('=', start + 1)) {
    SEPARATOR_PATTERN.lastIndex = start;
    if ((start === 0 || text[start - 1] === '\n') && SEPARATOR_PATTERN.test(text)) {
      return { start, end: SEPARATOR_PATTERN.lastIndex };
    }
  }
  return { start: text.length, end: text.length };
}

/** Parses a Kindle's "My Clippings.txt" with LF or CRLF line ends. */
export function* parseClippings(text: string): Steps<ClippingsFile> {
  const file: ClippingsFile = {
    format: 'clippings',
    entryCount: 0,
    clippings: [],
    skipCounts: { unreadable: 0, bookmark: 0, empty: 0, clippingLimit: 0 },
  };
  // Consecutive entries usually have the same title, and then share one string.
  const collapseTitle = memoizeLastCall(collapseWhitespace);
  const parseMetadataLine = createMetadataParser();

  for (let offset = 0, blockCount = 1; offset < text.length; blockCount++) {
    const separator = findSeparator(text, offset);
    const block = text.slice(offset, separator.start).trim();
    offset = separator.end;
    if (blockCount % ITEMS_PER_STEP === 0) yield offset / text.length;
    if (!block) continue;
    const entry = parseEntry(block, collapseTitle, parseMetadataLine);
    file.entryCount++;
    if (typeof entry === 'string') file.skipCounts[entry]++;
    else file.clippings.push(entry);
  }
  return file;
}
