import { describe, expect, test } from 'vitest';
import { splitTags, suggestTags } from '@/domain/reads/tags';
import { getErrorMessage } from '@/i18n/format';
import { formatRecordCounts } from '@/i18n/readLabels';
import { TODAY, seedBook, expectRefusal, addLoggedRead } from './bookFixture';

describe('editing a book', () => {
  test('a corrected length reaches the active read and same-format reads without one', async () => {
    const app = await seedBook('reading', ({ addRead }) => {
      addRead({ status: 'finished', length: 280 });
      addRead({ status: 'finished', length: null });
      addRead({ status: 'finished', length: null, format: 'ebook' });
      addRead({ status: 'finished', length: null, format: 'audio' });
      addRead({ status: 'abandoned', length: null, startPosition: 400 });
      addRead({ status: 'active' });
    });
    await app.editBook({ pageCount: 320 });
    const { reads } = await app.getHistory();
    expect(reads.map((read) => read.length)).toEqual([280, 320, null, null, null, 320]);
  });

  test('the book takes a corrected format of its latest read, and of no other', async () => {
    const app = await seedBook('finished', ({ addRead }) => {
      addRead({ status: 'finished' });
      addRead({ status: 'finished', finishedAt: TODAY });
    });
    await app.editRead(1, { format: 'audio', length: 610 });
    await app.editRead(0, { format: 'ebook', length: 410 });
    expect((await app.getHistory()).book).toMatchObject({
      format: 'audio',
      audioMinutes: 610,
      pageCount: 300,
    });
  });

  test('logged progress stays within the length and in its unit', async () => {
    const app = await seedBook('reading', addLoggedRead);
    await expectRefusal(app.editBook({ pageCount: 119 }), 'lengthBelowLoggedPage');
    await expectRefusal(app.editRead(0, { length: 119 }), 'lengthBelowLoggedPage');
    await expectRefusal(app.editBook({ format: 'audio', audioMinutes: 600 }), 'readLoggedInPages');
    await expectRefusal(app.editRead(0, { format: 'audio' }), 'readLoggedInPages');
    await app.editBook({ format: 'ebook', pageCount: 120 });
    expect((await app.getHistory()).reads).toMatchObject([{ format: 'ebook', length: 120 }]);

    await app.moveBook('postpone');
    await app.moveBook('start');
    await app.editBook({ format: 'audio', audioMinutes: 600 });
    await app.progress.setStartPosition((await app.getHistory()).reads[1].id, 125);
    expect(await app.editBook({ audioMinutes: 124 }).catch(getErrorMessage)).toMatch('2 h 5 min');
    await expectRefusal(app.editBook({ format: 'print' }), 'readLoggedInMinutes');
  });

  test('a cover file exists only while the book uses it', async () => {
    const app = await seedBook('reading', addLoggedRead, { coverUrl: '/covers/1' });
    const listMedia = () => app.files.listFiles('media');
    await app.editBook({}, 'data:,first');
    await app.editBook({ title: 'Persuasion' }, 'data:,second');
    await expectRefusal(app.editBook({ pageCount: 1 }, 'data:,third'), 'lengthBelowLoggedPage');
    const { book } = await app.getHistory();
    expect(await listMedia()).toEqual([book.coverPath]);
    expect(await app.files.getBlob(book.coverPath).text()).toBe('second');

    await app.editBook({}, null);
    expect(await listMedia()).toEqual([]);
    expect((await app.getHistory()).book).toMatchObject({ coverPath: null, coverUrl: null });
  });

  test('tags ignore case, keep the library’s spelling and are suggested', async () => {
    const app = await seedBook('toRead', ({ addBook }) =>
      addBook({ title: 'Kim', tags: ['Sci-Fi'] }),
    );
    await app.books.addTags(app.bookId, splitTags(' sci-fi, Book  club、BOOK CLUB, ,100%'));
    await app.books.removeTag(app.bookId, '100%');
    await expectRefusal(app.books.addTags(app.bookId, ['a'.repeat(101)]), 'tagTooLong');
    expect((await app.getHistory()).book.tags).toEqual(['Sci-Fi', 'Book club']);
    expect(suggestTags(['Poésie', 'poetry', 'drama'], ['POETRY'], 'poe')).toEqual(['Poésie']);
  });
});

test('deleting a book removes its records and media files, and no others', async () => {
  const paths = ['media/cover.jpg', 'media/page.jpg', 'media/voice.m4a', 'media/other.jpg'];
  const app = await seedBook(
    'reading',
    (builder) => {
      const { book } = builder;
      addLoggedRead(builder);
      builder.addQuote(book, 'One', { photoUri: paths[1] });
      builder.addQuote(book, 'Two', { photoUri: paths[1] });
      builder.records.voiceNotes.push({
        id: 'voice',
        bookId: book.id,
        fileUri: paths[2],
        durationSec: 5,
        transcript: null,
        waveform: [],
        createdAt: 0,
      });
      builder.addQuote(builder.addBook({ title: 'Kim' }), 'Kept', { photoUri: paths[3] });
    },
    { coverPath: paths[0] },
  );
  for (const path of paths) await app.files.writeBytes(path, new Uint8Array(1));
  expect(formatRecordCounts(await app.books.countContents(app.bookId))).toBe(
    '1 read, 1 session, 2 quotes, 1 page photo, 1 voice note and its cover image',
  );

  await app.books.deleteBook(app.bookId);
  expect(await app.files.listFiles('media')).toEqual([paths[3]]);
  expect(await app.runSql('select text from quotes union all select id from sessions')).toEqual([
    ['Kept'],
  ]);
});
