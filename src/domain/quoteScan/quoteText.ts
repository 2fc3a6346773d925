import type { PageLayout, PageWord } from './pageLayout';
import { containsCjk } from './scripts';
import { isHyphenatedAtLineEnd, type WordRange } from './selection';

const OMISSION = ' … ';
/** English compounds that keep their hyphen, such as "well-known" and "twenty-one". */
const COMPOUND_PATTERNS = [
  /^(?:self|well|half|ill)-(?!(?:ish(?:ly|ness)?|less(?:ly|ness)?|ness(?:es)?|hood|same|way|springs?|penny|pence|ing(?:ton)?)$)[a-z]+$/,
  /^(?:twen|thir|for|fif|six|seven|eigh|nine)ty-[a-z]+$/,
];

const toBareWord = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}-]/gu, '');

/** Whether the hyphen between `head` and `tail` belongs to the word rather than to the line break. */
function isCompound(head: string, tail: string, pageCompounds: Set<string>): boolean {
  if (/\p{N}$/u.test(head) || /^\p{N}/u.test(tail)) return true;
  if (/\p{Ll}$/u.test(head) && /^\p{Lu}/u.test(tail)) return true;
  const compound = toBareWord(`${head}-${tail}`);
  if (/-(?:in|of|the|to|and|by)-/.test(compound)) {
    return /-(?:in|of|the|to|and|by)$/.test(head) || /^(?:in|of|the|to|and|by)-/.test(tail);
  }
  return pageCompounds.has(compound) || COMPOUND_PATTERNS.some((pattern) => pattern.test(compound));
}

/** Returns the word at `index` and whatever separates it from the next word. */
function getJoinedText(words: PageWord[], index: number, pageCompounds: Set<string>): string {
  const { text, lineIndex } = words[index]!;
  const nextWord = words[index + 1]!;
  if (nextWord.lineIndex === lineIndex) return nextWord.isAttached ? text : `${text} `;
  if (isHyphenatedAtLineEnd(words, index)) {
    const head = text.slice(0, -1);
    return isCompound(head, nextWord.text, pageCompounds) ? `${head}-` : head;
  }
  const isUnspaced = /.[—–]$/.test(text) || containsCjk(text) || containsCjk(nextWord.text);
  return isUnspaced ? text : `${text} `;
}

/** Joins sorted `ranges` into running text, with an ellipsis for the words between two of them. */
export function composeQuoteText({ words }: PageLayout, ranges: WordRange[]): string {
  const pageCompounds = new Set(
    words.filter(({ text }) => text.includes('-')).map(({ text }) => toBareWord(text)),
  );
  return ranges
    .map(({ firstIndex, lastIndex }) => {
      let text = '';
      for (let index = firstIndex; index < lastIndex; index++) {
        text += getJoinedText(words, index, pageCompounds);
      }
      return (text + words[lastIndex]!.text).replace(/(\S) ?[,;:，、；،؛]$/u, '$1');
    })
    .join(OMISSION);
}
