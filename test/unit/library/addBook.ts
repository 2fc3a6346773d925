const createNewBook = (fields) => ({
  title: 'Middlemarch',
  authors: ['George Eliot'],
  isbn13: null,
  year: null,
  format: 'print',
  pageCount: 880,
  audioMinutes: null,
  source: 'manual',
  ...fields,
});

export const addBook = (
  app,
  fields = {},
  shelf = 'toRead',
  finish = { finishedAt: '2026-06-01', rating: 7 },
) => app.services.library.addBook(createNewBook(fields), { shelf, finish });
