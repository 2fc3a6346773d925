import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toIndexTerms } from '@/domain/notes/indexTerms';
import { getEntryText, MAX_NOTE_LENGTH, UNDO_TIMEOUT_MS } from '@/domain/notes/noteEntry';
import { buildPreview } from '@/domain/notes/preview';
import { sliceExcerpt } from '@/domain/text';
import { createDraftAutosave } from '@/services/notes/draftAutosave';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

async function createNotesApp(addRecords = () => undefined) {
  const app = await createTestApp();
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Jane Eyre', authors: ['Charlotte Brontë'] });
  addRecords(builder, book);
  await app.seedLibrary(builder.records);
  const { notes } = app.services;
  const listEntries = (filter = {}) => notes.listEntries(filter, { offset: 0, limit: 100 });
  return {
    ...app,
    book,
    notes,
    listEntries,
    listTexts: async (filter) => (await listEntries(filter)).map(getEntryText),
    listMedia: () => app.device.files.listFiles('media'),
    saveRecording: (bookId = book.id) =>
      notes.saveRecording(bookId, {
        uri: URL.createObjectURL(new Blob(['audio'])),
        durationMs: 48_200,
        levels: [0, 1],
      }),
    async openEditor(kind, id) {
      const draft = await notes.openDraft({ kind, bookId: book.id, id });
      const autosave = createDraftAutosave(notes, draft);
      return { ...autosave, typeText: (text) => autosave.saveChange({ ...draft, text }) };
    },
  };
}

describe('search', () => {
  test('matches every word in the text or the book, ignoring case and accents', async () => {
    const { listTexts } = await createNotesApp((builder, book) => {
      builder.addNote(book, 'Adèle’s French is 100% better than mine');
      builder.addQuote(book, 'I am no bird');
      const other = builder.addBook({ title: 'こころ', authors: ['夏目漱石'] });
      builder.addNote(other, '先生の孤独が深い');
      builder.addNote(other, 'A bird in the garden');
    });
    expect(await listTexts({ text: "FRENCH adele's" })).toHaveLength(1);
    expect(await listTexts({ text: 'bird' })).toEqual(['A bird in the garden', 'I am no bird']);
    expect(await listTexts({ text: 'bronte bird' })).toEqual(['I am no bird']);
    expect(await listTexts({ text: 'bird', kind: 'note' })).toEqual(['A bird in the garden']);
    expect(await listTexts({ text: '孤独が' })).toEqual(['先生の孤独が深い']);
    for (const text of ['%', '_', "' or 1=1 --"]) expect(await listTexts({ text })).toEqual([]);
  });

  test('pages neither repeat nor skip entries that share a timestamp', async () => {
    const { notes } = await createNotesApp((builder, book) => {
      for (let index = 0; index < 10; index++) {
        builder.addNote(book, `note ${index}`, { createdAt: 1 });
        builder.addQuote(book, `quote ${index}`, { createdAt: 1 });
      }
    });
    const pages = await Promise.all(
      [0, 7, 14].map((offset) => notes.listEntries({}, { offset, limit: 7 })),
    );
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(20);
  });

  test('a preview starts near the first match and marks it', () => {
    const segments = buildPreview(
      `${'Filler words. '.repeat(200)}Then the Café closed.`,
      'cafe clos',
    );
    expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual([
      'Café',
      'clos',
    ]);
    expect(segments[0].text).toMatch(/^….{1,80}$/);
  });

  test('a truncated stem splits no surrogate pair', () => {
    expect(toIndexTerms('a𠮷𠮷𠮷𠮷 я𠮷𠮷𠮷')).toBe(' a𠮷𠮷𠮷 я𠮷𠮷 ');
  });

  test('an excerpt is within its limit and splits no surrogate pair', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.nat(12),
        fc.integer({ min: 3, max: 12 }),
        (text, start, maxLength) => {
          const excerpt = sliceExcerpt(text, start, maxLength);
          return excerpt.length <= maxLength && excerpt.isWellFormed();
        },
      ),
      { seed: 7 },
    );
  });
});

describe('autosave', () => {
  test('stores the last of many changes as one note, without closing', async () => {
    const app = await createNotesApp();
    const editor = await app.openEditor('note');
    await Promise.all(['R', 'Re', '', 'Reader'].map(editor.typeText));
    expect(await app.listTexts({ text: 'reader' })).toEqual(['Reader']);
    await editor.typeText(' ');
    expect(await editor.close()).toBeNull();
    expect(await app.listTexts()).toEqual([]);
  });

  test('clearing a quote deletes it on close, and undo restores the original text', async () => {
    const app = await createNotesApp((builder, book) =>
      builder.addQuote(book, 'I am no bird', { page: 293 }),
    );
    const [quote] = await app.listEntries();
    const editor = await app.openEditor('quote', quote.id);
    await editor.typeText('I');
    await editor.typeText('');
    const undo = await editor.close();
    expect(await app.listEntries()).toEqual([]);
    await undo();
    expect(await app.listEntries()).toEqual([quote]);
  });

  test('a failed write rejects, keeps the stored text and succeeds on retry', async () => {
    const app = await createNotesApp();
    const editor = await app.openEditor('note');
    await editor.typeText('First');
    await expect(editor.typeText('a'.repeat(MAX_NOTE_LENGTH + 1))).rejects.toMatchObject({
      code: 'noteTooLong',
    });
    await app.runSql('PRAGMA query_only = ON');
    await expect(editor.typeText('Second')).rejects.toThrow();
    await app.runSql('PRAGMA query_only = OFF');
    expect(await app.listTexts()).toEqual(['First']);
    await editor.typeText('Second');
    expect(await app.listTexts()).toEqual(['Second']);
  });
});

describe('deletion', () => {
  test('a shared photo stays while a quote or an undoable deletion refers to it', async () => {
    const photoUri = 'media/page.jpg';
    const app = await createNotesApp((builder, book) =>
      ['One', 'Two', 'Three'].forEach((text) =>
        builder.addQuote(book, text, { photoUri, source: 'scan' }),
      ),
    );
    await app.device.files.writeBytes(photoUri, new Uint8Array([1]));
    const purgeMediaAfter = async (durationMs) => {
      app.device.clock.advanceTime(durationMs);
      await app.notes.purgeDeletedMedia();
      return app.listMedia();
    };
    const [first, second, third] = await app.listEntries();
    await app.notes.deleteEntry(first);
    expect(await purgeMediaAfter(UNDO_TIMEOUT_MS)).toEqual([photoUri]);
    await app.notes.deleteEntry(second);
    app.device.clock.advanceTime(UNDO_TIMEOUT_MS);
    const undo = await app.notes.deleteEntry(third);
    expect(await purgeMediaAfter(0)).toEqual([photoUri]);
    expect(await purgeMediaAfter(UNDO_TIMEOUT_MS)).toEqual([]);
    await expect(undo()).rejects.toMatchObject({ code: 'noteUndoExpired' });
  });

  test('undo restores a voice note and keeps its file', async () => {
    const app = await createNotesApp();
    await app.saveRecording();
    const [entry] = await app.listEntries();
    const undo = await app.notes.deleteEntry(entry);
    await undo();
    app.device.clock.advanceTime(UNDO_TIMEOUT_MS);
    await app.notes.purgeDeletedMedia();
    expect(await app.listEntries()).toEqual([entry]);
    expect(await app.listMedia()).toEqual([entry.fileUri]);
  });
});

describe('voice notes', () => {
  test.each([
    ['permissionRequired', undefined, 1],
    ['permissionDenied', 'speechDenied', 0],
    ['unsupported', 'speechUnsupported', 0],
  ])(
    'with speech availability %s, the recording is kept',
    async (availability, expectedCode, matchCount) => {
      const app = await createNotesApp();
      app.device.speech.state.setState({ availability, transcript: 'The red room' });
      const error = await app.notes
        .transcribeVoiceNote(await app.saveRecording(), 'en-GB')
        .catch((reason) => reason);
      expect(error?.code).toBe(expectedCode);
      expect(await app.listEntries()).toMatchObject([{ kind: 'voiceNote', durationSec: 48 }]);
      expect(await app.listEntries({ text: 'red room' })).toHaveLength(matchCount);
    },
  );

  test('a recording for a deleted book leaves no file', async () => {
    const app = await createNotesApp();
    await expect(app.saveRecording('missing')).rejects.toMatchObject({ code: 'bookNotFound' });
    expect(await app.listMedia()).toEqual([]);
  });
});

test('Markdown export orders quotes by page and escapes what the reader typed', async () => {
  const app = await createNotesApp((builder, book) => {
    const createdAt = new Date('2026-03-04T12:00:00').getTime();
    builder.addQuote(book, 'Later\n\nparagraph', { page: 293, createdAt });
    builder.addQuote(book, 'Earlier', { page: 9, createdAt });
    builder.addNote(book, '# <b>*Why*</b>\n1. ![a](b)\n---', { createdAt });
    builder.addNote(builder.addBook({ title: 'Walden' }), 'Another book');
  });
  await app.notes.exportMarkdown(app.book.id);
  const { fileName, blob } = app.device.sharing.state.getState().lastItem;
  expect(fileName).toBe('Jane-Eyre-notes.md');
  expect((await blob.text()).split('\n\n')).toEqual([
    '# Jane Eyre',
    'Charlotte Brontë',
    '## Notes',
    '\\# \\<b\\>\\*Why\\*\\</b\\>  \n1\\. !\\[a\\](b)  \n\\---',
    '*4 Mar 2026*',
    '## Quotes',
    '> Earlier',
    '*Page 9 · 4 Mar 2026*',
    '> Later\n>\n> paragraph',
    '*Page 293 · 4 Mar 2026*\n',
  ]);
});
