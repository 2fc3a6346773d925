import { stemmer } from 'stemmer';
import { toSearchKey } from '../books/textKeys';
import { removeSplitSurrogate } from '../text';
import { RELATED_WORD_GROUPS } from './relatedWords';

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which spaces do not delimit word stems. */
const UNSEGMENTED_RANGES =
  '\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af';
const UNSEGMENTED_PATTERN = new RegExp(`[${UNSEGMENTED_RANGES}]`);
const WORD_PATTERN = new RegExp(`[${UNSEGMENTED_RANGES}]+|[^ ${UNSEGMENTED_RANGES}]+`, 'g');
/** English possessives, French and Italian elisions, tag signs, and Hebrew and Arabic vowel marks. */
const AFFIX_PATTERN =
  /['’]s\b|\b(?:[cdjlmnst]|qu|dell|all|nell)['’](?=[aeiouhà-ü])|#(?=\w)|[\u0591-\u05bd\u064b-\u065f]/gi;
const ARABIC_ARTICLE_PATTERN = /^(?:[وفبك]?ال|لل)(?=..)/;
const GREEK_OR_CYRILLIC_PATTERN = /[\u0370-\u04ff]/;
const CASE_ENDING_PATTERN = /^(.{3,}?)[аеиоуыьэюяіαεηιουω]+[вмхσ]?$/;
const MAX_STEM_LENGTH = 8;
const MAX_CACHE_SIZE = 50_000;

export const createWordSet = (words: string) => new Set(words.trim().split(/\s+/));

const STOP_WORDS = createWordSet(`
  a about after again all also am an and any anything are as at be because been before being between
  both but by can cant could did didnt do does doesnt doing dont during each else ever every for from
  had has have having he her here hers him his how i if im in into is isnt it its ive just many me
  might more most much must my myself no nor not of off on one ones only or other our out over own
  really shall she should so some something such than that the their them then there these they this
  those through to too under until up us very was wasnt we were what when where whether which while
  who whom whose why with would you your
  au aux avec ce dans de des du est et il je la le les mes pour que qui quoi sur un une
  das dem den der ein eine habe ich ist meine mit uber und von wie zu
  che como con del di el en las los mis por sobre una y
  в и как мои на не о об про что я عن على في ما ماذا من هل`);

/** Applies the Porter stemmer and further suffix rules. British and American spellings agree. */
function stripEnglishSuffixes(word: string): string {
  const americanSpelling = word
    .replace(/^(.{3,}?)our/, '$1or')
    .replace(/^(.{3,})is(?=e|ing|ation)/, '$1iz')
    .replace(/([bt])res?$/, '$1er');
  return stemmer(americanSpelling)
    .replace(/iz$/, 'is')
    .replace(/^(.{4,})(?:ship|hood|dom|less|li)$/, '$1')
    .replace(/^(.{3,}i)e(?:r|st)$/, '$1');
}

const BASE_STEMS = new Map(
  RELATED_WORD_GROUPS.flatMap((group) => {
    const [baseStem = '', ...stems] = group.map(stripEnglishSuffixes);
    return stems.map((stem) => [stem, baseStem] as const);
  }),
);

const stemCache = new Map<string, string>();

export const isUnsegmented = (text: string) => UNSEGMENTED_PATTERN.test(text);
export const isStopWord = (word: string) => STOP_WORDS.has(word);

/** Returns the case- and accent-folded words of `text`. A run of unsegmented script is one word. */
export function splitWords(text: string): string[] {
  return toSearchKey(text.replace(AFFIX_PATTERN, '')).normalize('NFC').match(WORD_PATTERN) ?? [];
}

function computeStem(word: string): string {
  if (GREEK_OR_CYRILLIC_PATTERN.test(word)) {
    return word.replace(CASE_ENDING_PATTERN, '$1').slice(0, 6);
  }
  const stem = stripEnglishSuffixes(word.replace(ARABIC_ARTICLE_PATTERN, ''));
  return (BASE_STEMS.get(stem) ?? stem).slice(0, MAX_STEM_LENGTH);
}

export function toStem(word: string): string {
  let stem = stemCache.get(word);
  if (stem !== undefined) return stem;
  if (isUnsegmented(word)) return word;
  if (stemCache.size >= MAX_CACHE_SIZE) stemCache.clear();
  // The stemmer's patterns backtrack, so their input is bounded. Truncation can split a surrogate pair.
  stem = removeSplitSurrogate(computeStem(word.slice(0, 3 * MAX_STEM_LENGTH)));
  stemCache.set(word, stem);
  return stem;
}

/** Returns the distinct stems of `text`, each with a space on both sides. */
export function toIndexTerms(text: string): string {
  const words = splitWords(text).filter((word) => !isStopWord(word));
  return ` ${[...new Set(words.map(toStem))].join(' ')} `;
}
