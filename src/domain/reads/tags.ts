import { AppError } from '../appError';
import { toSearchKey, toTagKey } from '../books/textKeys';
import { collapseWhitespace } from '../text';

const MAX_TAG_LENGTH = 100;
const MAX_SUGGESTION_COUNT = 12;

/** Splits typed text into tags at Latin, Arabic and CJK commas. After a comma, the last is empty. */
export function splitTags(text: string): string[] {
  return text.split(/[,،，、\n]/).map(collapseWhitespace);
}

export function validateTag(tag: string): void {
  if (tag.length > MAX_TAG_LENGTH) throw new AppError('tagTooLong', { maxLength: MAX_TAG_LENGTH });
}

/** Returns the first `libraryTags` that contain `text` and are not among `bookTags`. */
export function suggestTags(libraryTags: string[], bookTags: string[], text: string): string[] {
  const usedKeys = new Set(bookTags.map(toTagKey));
  const searchKey = toSearchKey(text);
  return libraryTags
    .filter((tag) => !usedKeys.has(toTagKey(tag)) && toSearchKey(tag).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
