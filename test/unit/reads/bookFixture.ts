import { expect } from 'vitest';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

export const TODAY = '2026-06-15';
export const RUNNING_SESSION = { date: TODAY, minutes: 20, state: 'running', endedAt: null };

/** Seeds one 300-page book on `shelf`. `addRecords` adds its reads, with `addRead` bound to it. */
export async function seedBook(shelf, addRecords, bookFields) {
  const app = await createTestApp({
    photos: { editPhoto: async (uri) => ({ uri }) },
    coverPalette: { getSwatches: async () => ({ dominant: '#264f7c', others: [] }) },
  });
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Emma', pageCount: 300, shelf, ...bookFields });
  addRecords?.({ ...builder, book, addRead: (fields) => builder.addRead(book, fields) });
  await app.seedLibrary(builder.records);
  const { reads, books } = app.services;
  const getHistory = () => reads.getHistory(book.id);
  return {
    ...app.services,
    ...app,
    files: app.device.files,
    bookId: book.id,
    readIds: builder.records.reads.map((read) => read.id),
    getHistory,
    moveBook: (type, fields) => reads.moveBook(book.id, { type, rating: null, ...fields }),
    editBook: (...args) => books.editBook(book.id, ...args),
    async editRead(index, changes) {
      const read = (await getHistory()).reads[index];
      const endedAt = read.finishedAt ?? read.abandonedAt;
      return reads.editRead(read.id, { ...read, endedAt, ...changes });
    },
  };
}

export const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

export const addLoggedRead = ({ addRead, addSession }) =>
  addSession(addRead({ status: 'active', startedAt: '2026-06-01' }), {
    date: '2026-06-02',
    minutes: 90,
    endPosition: 120,
  });
