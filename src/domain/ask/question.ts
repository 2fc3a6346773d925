import type { BookRecord } from '../books/book';
import { getSurname } from '../books/textKeys';
import { splitTitle } from '../books/titleParts';
import {
  createWordSet,
  isStopWord,
  isUnsegmented,
  splitWords,
  toIndexTerms,
  toStem,
} from '../notes/indexTerms';
import type { NoteKind } from '../notes/noteEntry';

const MAX_TERM_COUNT = 24;

/** Words that frame a question and name no topic. */
const FRAMING_WORDS = createWordSet(`
  according across book books brief briefly came come comes coming compare describe explain far find
  found get give gave got highlight highlighted highlights jot jotted keep keeps kept lately latest library
  list made make mention mentioned mentions note noted notes overall overview passage passages please
  quotation quotations quote quoted quotes read recap recent recently recorded regarding related
  remind said save saved say saying says show sum summarise summarize summary take taken tell thing
  things think thinks thought thoughts took write written wrote everything tl dr tldr
  ai ecrit resume resumer resumen notas escribi fasse notizen geschrieben zusammen
  заметки заметках писал писала перескажи كتبت لخص ملاحظاتي`);

/**
 * Words that ask for a general view or are too common to name a topic. In an overview, notes that
 * contain them come first.
 */
const BROAD_WORDS = createWordSet(`
  actually advice always argument arguments author away back bad best better big biggest bit bits
  change changed changes character characters common connect connections dislike disliked english
  enjoy enjoyed example examples favorite favorites favourite favourites feel felt first french
  german getting good happen happened happens help idea ideas important impression impressions
  insight insights interesting italian key knew know last learn learned learnt lesson lessons like
  liked line lines look looking main may mean means memorable month need next often opinion part
  parts people plot point points quiz reading recall recommend recur recurring remember see share
  someone somewhere spanish stand stands stood story struck surprised takeaway takeaways talk
  talks theme themes thinking time times tip tips today topics use useful want way ways week well
  will worst worth writing year yesterday`);

const OVERVIEW_INTENT_PATTERN =
  /\b(summar|recap|overview|gist|takeaway|themes|patterns|favou?rite|book club|(my|these) (notes|quotes|highlights)|(this|the) (book|novel))/i;
const COMPARISON_PATTERN = /\b(compar|contrast|differ|versus\b|vs\b)/i;
const RECENCY_PATTERN =
  /\b(recent|lately|latest|today|yesterday|(this|last) (week|month))|最近|최근/i;
/** Captures the text after a preposition, or the direct object of "summarise". */
const STATED_TOPIC_PATTERN =
  /\b(?:about|on|mention\w*|regarding|concerning)\b(.*)|\b(?:summari[sz]e|recap|summary of) (\S+)$/i;
/** Captures a one-word topic, as in "about time", which counts even if it is a broad word. */
const FINAL_TOPIC_PATTERN = /\b(?:about|on|regarding) (\w+)\W*$/;
const CAPITALIZED_WORD_PATTERN = /\p{Lu}\p{Ll}[\p{L}\p{M}'’]*/gu;
const SENTENCE_START_PATTERN = /(?:^|[.!?] )\S+/g;

/** Japanese and Chinese framing phrases and particles. */
const CJK_FRAMING_PATTERN =
  /について|に関して|ください|ました|ですか|ますか|まとめて?|教えて|メモ|ノート|テーマ|要約|引用|[书書][いか]?|思[っいう]|考え|私|何|[总總][结結]|概括|[笔筆][记記]|[关關][于於]|有[关關]|[为為]?什[么麼]|怎[么麼][样樣]?|如何|哪些|一下|最近|想法|主[题題]|主要|[内內]容|[我你的了吗嗎呢是在和里裡请請写寫过過对對这這]/g;
const KOREAN_FRAMING_PATTERN =
  /^(?:메모|노트|요약|정리|대해|대한$|관해|관한|무엇|무슨|뭐|어떤|어떻|생각|썼|적었|했|알려|해\s?줘|최근|줘|주세요|[내나제저][가는의]?$)/;
const KOREAN_PARTICLE_PATTERN = /(.)(?:에서|에게|으로|[은는이가을를에의와과도로])$/;
const SCRIPT_RUN_PATTERN = /[\u3040-\u309f]+|[\u30a0-\u30ff]+|[^\u3040-\u30ff ]+/g;
const HIRAGANA_PATTERN = /[\u3040-\u309f]/;
const HAN_OR_HANGUL_PATTERN = /[\u3400-\ud7af]/;

export interface QuestionTerm {
  word: string;
  /** What to look for in the result of `toIndexTerms`. */
  pattern: string;
}

export interface ParsedQuestion {
  text: string;
  topicTerms: QuestionTerm[];
  broadTerms: QuestionTerm[];
  kind?: NoteKind;
  isAboutRecentNotes: boolean;
  isComparison: boolean;
}

/** Splits a run of unsegmented script into overlapping n-grams. */
function splitNgrams(word: string): string[] {
  if (KOREAN_FRAMING_PATTERN.test(word)) return [];
  const content = word.replace(KOREAN_PARTICLE_PATTERN, '$1').replace(CJK_FRAMING_PATTERN, ' ');
  return (content.match(SCRIPT_RUN_PATTERN) ?? []).flatMap((run) => {
    // Hiragana is grammar, unless it is the whole word or is marked as the topic.
    if (HIRAGANA_PATTERN.test(run)) {
      return run.length > 1 && (word === run || word.includes(`${run}について`)) ? run : [];
    }
    const size = Math.min(run.length, HAN_OR_HANGUL_PATTERN.test(run) ? 2 : 4);
    return Array.from({ length: run.length - size + 1 }, (_, index) =>
      run.slice(index, index + size),
    );
  });
}

function createTerms(words: string[]): QuestionTerm[] {
  const terms = words.flatMap((word) =>
    isUnsegmented(word)
      ? splitNgrams(word).map((ngram) => ({ word: ngram, pattern: ngram }))
      : { word, pattern: ` ${toStem(word)} ` },
  );
  return [...new Map(terms.map((term) => [term.pattern, term])).values()].slice(-MAX_TERM_COUNT);
}

function detectKind(text: string): NoteKind | undefined {
  if (/\bvoice notes?\b/i.test(text)) return 'voiceNote';
  if (/\bnotes\b/i.test(text)) return undefined;
  return /\b(quot(e|ation)|highlight|passage)/i.test(text) ? 'quote' : undefined;
}

export function parseQuestion(text: string): ParsedQuestion {
  const words = splitWords(text.replace(/\bvoice notes?\b/gi, 'notes')).filter(
    (word) => !isStopWord(word) && !FRAMING_WORDS.has(word),
  );
  const finalTopic = FINAL_TOPIC_PATTERN.exec(text.toLowerCase())?.[1];
  const isBroad = (word: string) => BROAD_WORDS.has(word) && word !== finalTopic;
  return {
    text,
    topicTerms: createTerms(words.filter((word) => !isBroad(word))),
    broadTerms: createTerms(words.filter(isBroad)),
    kind: detectKind(text),
    isAboutRecentNotes: RECENCY_PATTERN.test(text),
    isComparison: COMPARISON_PATTERN.test(text),
  };
}

export function filterMatchingTerms(terms: QuestionTerm[], text: string): QuestionTerm[] {
  const indexTerms = toIndexTerms(text);
  return terms.filter(({ pattern }) => indexTerms.includes(pattern));
}

const filterCapitalizedTerms = (terms: QuestionTerm[], text: string) =>
  filterMatchingTerms(terms, text.match(CAPITALIZED_WORD_PATTERN)?.join(' ') ?? '');

/** Returns the `terms` that `text` capitalizes other than at the start of a sentence. */
const filterProperNouns = (terms: QuestionTerm[], text: string) =>
  filterCapitalizedTerms(terms, text.replace(SENTENCE_START_PATTERN, ' '));

/**
 * Whether an overview suits a question none of whose `terms` is in any note. They are then taken
 * for phrasing ("in three bullet points"), unless they are the whole question, or one is a proper
 * noun or is stated as the topic ("about whales").
 */
export function isOverviewQuestion(
  { text }: ParsedQuestion,
  terms: QuestionTerm[],
  hasBookScope: boolean,
): boolean {
  const topicText = STATED_TOPIC_PATTERN.exec(text)?.slice(1).join(' ') ?? '';
  const [statedTopic] = parseQuestion(topicText).topicTerms;
  const hasTopic =
    (!isUnsegmented(text) && splitWords(text).length === terms.length) ||
    filterProperNouns(terms, text).length > 0 ||
    terms.some(({ pattern }) => pattern === statedTopic?.pattern);
  return !hasTopic && (hasBookScope || OVERVIEW_INTENT_PATTERN.test(text));
}

function containsTitle(question: string, title: string): boolean {
  const words = splitWords(title);
  if (isUnsegmented(title)) return splitWords(question).join('').includes(words.join(''));
  // A title such as "It" counts only where its capital letter sets it apart.
  if (parseQuestion(title).topicTerms.length === 0 && question.lastIndexOf(title) <= 0)
    return false;
  const phrase = words.join(' ').replace(/^(the|an|a) /, '');
  return ` ${splitWords(question).join(' ')} `.includes(` ${phrase} `);
}

/**
 * Finds the books that `question` names by title, by a capitalized surname, or by a title word
 * that is a proper noun.
 * `remainingTerms` are the topic terms that are no part of those names. `matchingBookIds` are the
 * books, named or not, whose title and authors contain at least half of the topic terms.
 */
export function findNamedBooks(
  { text, topicTerms }: ParsedQuestion,
  candidates: Pick<BookRecord, 'id' | 'title' | 'authors'>[],
) {
  const capitalizedTerms = filterCapitalizedTerms(topicTerms, text);
  const properNouns = filterProperNouns(topicTerms, text);
  const books = candidates.map(({ id, title, authors }) => {
    const isExact = [splitTitle(title).mainTitle, ...authors].some((name) =>
      containsTitle(text, name),
    );
    return {
      id,
      isExact,
      isNamed:
        isExact ||
        filterMatchingTerms(properNouns, title).length > 0 ||
        filterMatchingTerms(capitalizedTerms, authors.map(getSurname).join(' ')).length > 0,
      terms: filterMatchingTerms(topicTerms, [title, ...authors].join(' ')),
    };
  });

  // Each term goes to the books that match best, so "Jane Eyre" does not also name "Jane Steele".
  const getRank = (book: (typeof books)[number]) => book.terms.length + (book.isExact ? 0.5 : 0);
  const bestRanks = new Map<QuestionTerm, number>();
  for (const book of books.filter(({ isNamed }) => isNamed)) {
    for (const term of book.terms)
      bestRanks.set(term, Math.max(getRank(book), bestRanks.get(term) ?? 0));
  }
  const isBestMatch = (book: (typeof books)[number]) =>
    book.terms.length === 0 || book.terms.some((term) => bestRanks.get(term) === getRank(book));

  return {
    namedBookIds: books.filter((book) => book.isNamed && isBestMatch(book)).map(({ id }) => id),
    remainingTerms: topicTerms.filter((term) => !bestRanks.has(term)),
    matchingBookIds: books
      .filter(({ terms }) => terms.length > 0 && 2 * terms.length >= topicTerms.length)
      .map(({ id }) => id),
  };
}
