import { foldLetters } from '@hushleaf/contract/letterFolding';
import { collapseWhitespace } from '../text';

const IGNORED_PATTERN = /[\u0300-\u036f'’]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}+#]+/gu;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|phd|md)$/i;

/** Returns a key under which texts that differ only in case, accents or punctuation are equal. */
export function toTextKey(text: string): string {
  const key = text
    .normalize('NFKD')
    .replace(IGNORED_PATTERN, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  return key || text;
}

/** Like `toTextKey`, and also folds letters such as ø and ß. For searching and sorting. */
export function toSearchKey(text: string): string {
  return foldLetters(toTextKey(text)).trim();
}

/** Returns a key under which "J.R.R. Tolkien" and "Tolkien, J. R. R." are equal. */
export function toAuthorKey(author: string): string {
  return toTextKey(author).split(' ').sort().join(' ');
}

export function toTagKey(tag: string): string {
  return collapseWhitespace(tag).normalize('NFC').toLowerCase();
}

export function isNameSuffix(text: string): boolean {
  return NAME_SUFFIX_PATTERN.test(text.replace(/\./g, '').trim());
}

export function getSurname(author: string): string {
  const [name = ''] = author.split(',');
  return (
    name
      .split(' ')
      .filter((word) => word && !isNameSuffix(word))
      .pop() ?? author
  );
}
