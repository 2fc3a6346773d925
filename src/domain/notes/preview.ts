import { toSearchKey } from '../books/textKeys';
import { sliceExcerpt } from '../text';

const MAX_PREVIEW_LENGTH = 500;
const MAX_LEADING_LENGTH = 80;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}'’]+/gu;

interface PreviewSegment {
  text: string;
  isMatch: boolean;
}

/** Yields the [start, end) range of each match; the whole word where folding changed its letters. */
function* findMatches(text: string, queryWords: string[]): Generator<[number, number], void> {
  if (queryWords.length === 0) return;
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const key = toSearchKey(word);
    const queryWord = queryWords.find((candidate) => key.includes(candidate))?.normalize('NFC');
    if (!queryWord) continue;
    const offset = word.toLowerCase().indexOf(queryWord);
    yield offset < 0
      ? [index, index + word.length]
      : [index + offset, index + offset + queryWord.length];
  }
}

/** Returns the start of `text`, or the part with the first match of `query`, with matches marked. */
export function buildPreview(text: string, query = ''): PreviewSegment[] {
  const queryWords = toSearchKey(query).split(' ').filter(Boolean);
  const compactText = text
    .trim()
    .replace(/\s+/g, (gap) => (!query && gap.includes('\n') ? '\n' : ' '));
  const [firstMatch] = findMatches(compactText, queryWords);
  const matchStart = firstMatch?.[0] ?? 0;
  let start = Math.max(0, matchStart - MAX_LEADING_LENGTH);
  if (start > 0) start += compactText.slice(start, matchStart).indexOf(' ') + 1;
  const excerpt = sliceExcerpt(compactText, start, MAX_PREVIEW_LENGTH);

  const segments: PreviewSegment[] = [];
  let offset = 0;
  for (const [from, to] of findMatches(excerpt, queryWords)) {
    segments.push(
      { text: excerpt.slice(offset, from), isMatch: false },
      { text: excerpt.slice(from, to), isMatch: true },
    );
    offset = to;
  }
  return [...segments, { text: excerpt.slice(offset), isMatch: false }];
}
