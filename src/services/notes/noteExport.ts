import { getBook } from '@/db/repositories/bookRepository';
import { countEntries, listEntries } from '@/db/repositories/noteEntryRepository';
import type { NoteEntry } from '@/domain/notes/noteEntry';
import { CACHE_DIRECTORY } from '@/platform/files';
import type { Dependencies } from '../serviceContext';
import { formatMarkdown, formatSharedText } from './noteText';

/** At 4 bytes per code point, the name stays under the file systems' limit of 255 bytes. */
const MAX_FILE_TITLE_LENGTH = 50;

function toFileName(title: string): string {
  const words = [...title]
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .join('')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return `${[...(words ?? []), 'notes'].join('-')}.md`;
}

export function createNoteExport({
  analytics,
  database,
  files,
  sharing,
}: Dependencies<'analytics' | 'database' | 'files' | 'sharing'>) {
  return {
    getSharedText: async (entry: NoteEntry) =>
      formatSharedText(entry, await database.read((executor) => getBook(executor, entry.bookId))),

    /** Writes a book's notes, quotes and transcripts to a Markdown file and opens the share sheet. */
    async exportMarkdown(bookId: string): Promise<void> {
      const { book, entries } = await database.read(async (executor) => {
        const filter = { bookIds: [bookId] };
        const limit = await countEntries(executor, filter);
        return {
          book: await getBook(executor, bookId),
          entries: await listEntries(executor, filter, { offset: 0, limit }),
        };
      });
      const path = `${CACHE_DIRECTORY}/${toFileName(book.title)}`;
      const markdown = formatMarkdown(book, entries.reverse());
      await files.writeBytes(path, new TextEncoder().encode(markdown));
      await sharing.shareFile(path, 'text/markdown');
      analytics.trackEvent({ name: 'exportCompleted', format: 'markdown' });
    },
  };
}
