import { t } from 'i18next';
import type { BookRecord } from '@/domain/books/book';
import { toLocalDate } from '@/domain/localDate';
import { getEntryText, NOTE_KINDS, type NoteEntry } from '@/domain/notes/noteEntry';
import { formatAudioTime } from '@/domain/notes/recording';
import { collapseWhitespace } from '@/domain/text';
import { formatDate, joinDetails } from '@/i18n/format';

type BookCredit = Pick<BookRecord, 'title' | 'authors'>;

const getPage = (entry: NoteEntry) => (entry.kind === 'quote' ? entry.page : null);

/** Returns the text to copy or share. A quote is followed by its source. */
export function formatSharedText(entry: NoteEntry, book: BookCredit): string {
  const text = getEntryText(entry).trim();
  if (entry.kind !== 'quote') return text;
  const page = entry.page && t('notes.shortPage', { page: entry.page });
  const source = [...book.authors, book.title, page].filter(Boolean).join(', ');
  return `${/^["“‘«„「]/.test(text) ? text : `“${text}”`}\n— ${source}`;
}

/** Escapes one line, so that Markdown renders it as typed. */
function escapeLine(line: string): string {
  return line
    .trim()
    .replace(/[\\`*_[\]<>|~#$]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

function formatEntry(entry: NoteEntry): string {
  const lines = (getEntryText(entry) || t('notes.noTranscript')).split(/\r\n?|\n/).map(escapeLine);
  const body = lines
    // Two trailing spaces are a line break within a paragraph.
    .map((line, index) => (line && lines[index + 1] ? `${line}  ` : line))
    .map((line) => (entry.kind === 'quote' ? `>${line && ' '}${line}` : line))
    .join('\n');
  const page = getPage(entry);
  const details = joinDetails(
    page !== null && t('notes.page', { page }),
    entry.kind === 'voiceNote' && formatAudioTime(entry.durationSec),
    formatDate(toLocalDate(entry.createdAt)),
  );
  return `${body}\n\n*${details}*`;
}

/** Returns a document with one section per kind. Quotes are in page order, the rest in the given order. */
export function formatMarkdown(book: BookCredit, entries: NoteEntry[]): string {
  const getSortPage = (entry: NoteEntry) => getPage(entry) ?? Number.MAX_SAFE_INTEGER;
  const sections = NOTE_KINDS.flatMap((kind) => {
    const blocks = entries
      .filter((entry) => entry.kind === kind)
      .sort((left, right) => getSortPage(left) - getSortPage(right))
      .map(formatEntry);
    return blocks.length ? [`## ${t(`notes.filters.${kind}`)}`, ...blocks] : [];
  });
  const [title, authors] = [book.title, book.authors.join(', ')].map((text) =>
    escapeLine(collapseWhitespace(text)),
  );
  return `${[`# ${title}`, authors, ...sections].filter(Boolean).join('\n\n')}\n`;
}
