/** Text rules shared by indexing and querying. Changing one requires a new catalogue import. */
import { foldLetters } from '@hushleaf/contract/letterFolding';

/** Keeps every token far below the size limit of an index entry. */
const MAX_TOKEN_LENGTH = 48;
const MIN_ACRONYM_LENGTH = 4;

/** Text that folding changes only in case. */
const PLAIN_TEXT_PATTERN = /^[\w .,:;'!?()-]*$/;
const APOSTROPHE_PATTERN = /[`´‘’′\u02b9-\u02bf]/g;
/**
 * Accents, Hebrew points, Arabic vowel marks and tatweel, the Devanagari nukta, soft hyphens and
 * variation selectors. Other marks, such as Indic vowel signs, are part of a word's spelling.
 */
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u093c\ufe00-\ufe0f\ufe20-\ufe2f\u0640\u00ad]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Scripts in which spaces do not reliably separate words. Each character counts as a word. */
const UNSPACED_CLASS = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED_CLASS}|(?:(?!${UNSPACED_CLASS})[\p{L}\p{N}\p{M}]){1,${MAX_TOKEN_LENGTH}}`,
  'gu',
);
const PUNCTUATION_PATTERN = /[^\p{L}\p{N}\p{M}\s]/gu;
const INITIALS_PATTERN = /(?<!\S)\p{Ll}(?: \p{Ll}){1,9}(?!\S)/gu;
const SUBTITLE_PATTERN = /(?<=\S)(?:\s*[:;]\s|[：（]|\s[-–—/]\s|\s\(|,\sor,?\s).*/su;

function foldText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text.toLowerCase();
  const unmarkedText = text
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '');
  return foldLetters(unmarkedText)
    .replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .normalize('NFC');
}

function extractWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Splits `text` into lowercase words that contain only letters, digits and required marks. */
export function splitWords(text: string): string[] {
  return extractWords(foldText(text).replaceAll("'", ''));
}

/** Returns `title` without its subtitle. */
export function getMainTitle(title: string): string {
  return title.replace(SUBTITLE_PATTERN, '');
}

function createKeyToken(marker: string, key: string): string {
  if (key.length <= MAX_TOKEN_LENGTH) return marker + key;
  return marker + [...key].slice(0, MAX_TOKEN_LENGTH).join('');
}

/** The token that stands for a whole title, whatever its spacing, "and" or leading "the". */
export function createTitleToken(words: string[]): string {
  const key = words.filter((word) => word !== 'and').join('');
  return createKeyToken('=', key.replace(/^(?:the)+(?=.)/, ''));
}

/** The token that stands for an author's whole name, whatever its spacing. */
export function createAuthorToken(words: string[]): string {
  return createKeyToken('@', words.join(''));
}

/** Lists the initials of a main title, with and without a leading "the": tlotr, lotr. */
export function listAcronyms(title: string): string[] {
  const words = splitWords(getMainTitle(title));
  return (words[0] === 'the' ? [words, words.slice(1)] : [words])
    .filter((form) => form.length >= MIN_ACRONYM_LENGTH)
    .map((form) => form.map(([initial]) => initial).join(''));
}

export function createAcronymToken(acronym: string): string {
  return createKeyToken('==', acronym);
}

/** Lists the words of `text` both split and joined at punctuation: j, r, jrr, tolkien. */
function listWordVariants(text: string): string[] {
  const foldedText = foldText(text);
  const words = extractWords(foldedText.replaceAll("'", ''));
  const joinedText = foldedText.replace(PUNCTUATION_PATTERN, '');
  return words.concat(
    words
      .join(' ')
      .match(INITIALS_PATTERN)
      ?.map((run) => run.replaceAll(' ', '')) ?? [],
    joinedText === foldedText ? [] : extractWords(`${foldedText} ${joinedText}`),
  );
}

/** Lists the tokens under which a title is indexed. The list can contain duplicates. */
export function listTitleTokens(title: string): string[] {
  const forms = [...new Set([title, getMainTitle(title)])];
  return listWordVariants(title).concat(forms.map((form) => createTitleToken(splitWords(form))));
}

/** Lists the tokens under which an author is indexed. The list can contain duplicates. */
export function listAuthorTokens(name: string): string[] {
  const punctuatedName = name.replace(/\b[A-Z]{2,3}(?= )/g, (initials) => [...initials].join('.'));
  return listWordVariants(punctuatedName).concat(createAuthorToken(splitWords(name)));
}
