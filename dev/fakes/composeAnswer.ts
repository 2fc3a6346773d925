import { z } from 'zod';

const MAX_CITATION_COUNT = 3;
const MAX_EXCERPT_LENGTH = 240;
const STEM_LENGTH = 5;
const STOP_WORDS = new Set(
  `about and any are book books did does for from had has have how note notes said say that the
   think this thought was were what when where which who why with write wrote you`.split(/\s+/),
);

const promptSchema = z.object({
  question: z.string(),
  notes: z.array(z.object({ number: z.int(), book: z.string(), text: z.string() })),
});

function extractStems(text: string): Set<string> {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu) ?? [];
  return new Set(
    words
      .filter((word) => !STOP_WORDS.has(word))
      .map((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH)),
  );
}

function truncateSentence(sentence: string): string {
  if (sentence.length <= MAX_EXCERPT_LENGTH) return sentence;
  return `${sentence.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+\S*$/, '')}…`;
}

/**
 * Stands in for a language model, in the cloud or on the device. Given the `prompt` of
 * `buildAnswerPrompt`, it quotes and cites the sentences that share most words with the question.
 */
export function composeAnswer(prompt: string): string {
  const { question, notes } = promptSchema.parse(JSON.parse(prompt));
  const questionStems = extractStems(question);
  const countMatches = (text: string) =>
    [...extractStems(text)].filter((stem) => questionStems.has(stem)).length;

  const excerpts = notes
    .map(({ number, book, text }) =>
      text
        .split(/(?<=[.!?])(?<!\b(?:Mrs?|Ms|Dr|St|[A-Z])\.)\s+|\n+/)
        .map((sentence) => ({ number, book, sentence, score: countMatches(`${book} ${sentence}`) }))
        .reduce((best, excerpt) => (excerpt.score > best.score ? excerpt : best)),
    )
    .sort((left, right) => right.score - left.score);
  const matches = excerpts.filter(({ score }) => score > 0);

  return (matches.length ? matches : excerpts)
    .slice(0, MAX_CITATION_COUNT)
    .map(({ number, book, sentence }, index, cited) => {
      const source = book && book !== cited[index - 1]?.book ? `In ${book}, you` : 'You';
      return `${source} ${index ? 'also ' : ''}noted: “${truncateSentence(sentence)}” [${number}]`;
    })
    .join('\n\n');
}
