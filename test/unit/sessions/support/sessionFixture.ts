import { createLibraryBuilder } from '../../../../dev/sample/libraryBuilder';

/** Two books on Reading, with IDs `print` and `audio`, and `unread` on To read. */
export function buildSessionLibrary() {
  const builder = createLibraryBuilder();
  builder.addBook({ id: 'unread', title: 'Emma' });
  const printBook = builder.addBook({
    id: 'print',
    title: 'Middlemarch',
    shelf: 'reading',
    pageCount: 880,
  });
  builder.addProgress(builder.addRead(printBook, { status: 'active' }), '2020-01-01', 440);
  const audioBook = builder.addBook({
    id: 'audio',
    title: 'Dune',
    shelf: 'reading',
    format: 'audio',
  });
  builder.addRead(audioBook, { status: 'active' });
  return builder.records;
}

/** Allows every authorization prompt, and answers each picker with `getAppCount()` apps. */
export function answerPrompts(screenTime, getAppCount) {
  screenTime.promptState.subscribe(({ prompt }) => {
    if (prompt?.kind === 'authorization') prompt.respond(true);
    if (prompt?.kind === 'picker') {
      prompt.respond(Array.from({ length: getAppCount() }, (_, index) => `app-${index}`));
    }
  });
}
