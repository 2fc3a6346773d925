/** CJK punctuation, kana, Han and full-width forms. Korean is written with spaces. */
const CJK_RANGES =
  '\\u3001-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff01-\\uff9f\\u{20000}-\\u{323af}';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'u');
const SEGMENT_PATTERN = new RegExp(`[${CJK_RANGES}]\\p{M}*|[^${CJK_RANGES}]+`, 'gu');
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function containsCjk(text: string): boolean {
  return CJK_PATTERN.test(text);
}

/** Splits `text` into single Chinese or Japanese characters and the runs between them. */
export function splitCjkText(text: string): string[] {
  return text.match(SEGMENT_PATTERN) ?? [];
}

export function isMostlyRightToLeft(words: { text: string }[]): boolean {
  return words.filter(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text)).length > words.length / 2;
}
