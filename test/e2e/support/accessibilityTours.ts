import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSampleLibrary } from '../../../dev/sample/sampleLibrary';
import { START_TIME } from '../../support/appDriver';
import { pickImportFile } from '../../support/importFiles';
import { chooseBackupFile } from './backupSteps';
import { subscribeFromPaywall } from './proSteps';
import { enableBlocking, startSession } from './sessionSteps';

const records = buildSampleLibrary(START_TIME);
const { id: readId, bookId } = records.reads.find((read) => read.status === 'active');
const params = { bookId, readId, year: 2026, source: 'file' };
const readFixture = (name) => readFileSync(path.resolve(__dirname, '../../fixtures', name));

const BOOK_ROUTES = {
  Library: null,
  Shelf: ({ auditAfter }) => auditAfter(/^(Sort and filter|Filter)/),
  Read: ({ auditAfter }) => auditAfter('Edit read', /^Started/),
  EditBook: ({ auditAfter }) => auditAfter('Change cover'),
  async Book({ auditAfter, closeSheet }) {
    for (const name of ['Edit tags', 'Finished', /^Page \d+ of/]) {
      await auditAfter(name);
      await closeSheet();
    }
    await auditAfter('More actions', 'Delete book');
  },
  async SessionSetup({ app, auditAfter, closeSheet }) {
    await auditAfter(/^Block apps/);
    await closeSheet();
    await enableBlocking(app);
    await startSession(app);
  },
  ActiveSession: ({ auditAfter }) => auditAfter('Pause', 'End', 'End session'),
};

const NOTE_AND_STATS_ROUTES = {
  async Book({ app, auditAfter, pressControl }) {
    await auditAfter('Add a note', /^Record/);
    await pressControl('Save recording');
    await app.getByRole('button', 'Play voice note').waitFor();
  },
  Notes: ({ auditAfter }) => auditAfter(/^(Note|Quote) options$/),
  NoteEditor: null,
  QuoteEditor: null,
  QuoteScan: ({ auditAfter }) => auditAfter('Take photo', 'Read the page', 'Choose from text'),
  AskNotes: ({ auditAfter }) =>
    auditAfter('Summarise my recent notes', 'Turn on cloud AI', 'Send and ask'),
  Stats: ({ auditAfter }) => auditAfter(/^Yearly goal/),
  FinishedBooks: null,
  ShareComposer: null,
  Paywall: ({ app }) => subscribeFromPaywall(app),
  Trends: null,
  Subscription: ({ auditAfter }) => auditAfter(/terms/i),
};

const FRESH_INSTALL_ROUTES = {
  async Onboarding({ auditAfter, pressControl }) {
    await auditAfter('Continue', 'Continue', 'Continue', 'No, thanks');
    await pressControl('Go to my library');
  },
  Library: null,
  Stats: null,
  Trends: null,
  async AddBook({ app, auditAfter, auditView }) {
    await app.getByRole('searchbox', 'Title, author or ISBN').fill('Middlemarch');
    await auditView('Search results');
    await auditAfter(/^Middlemarch George Eliot .*Add$/);
  },
  ScanBarcode: null,
  ManualEntry: ({ auditAfter }) => auditAfter('Add to “To read”'),
  async Import({ app, auditView }) {
    await pickImportFile(app, 'books.csv', readFixture('import/goodreads-basic.csv'));
    await app.getByRole('button', 'Import 8 books').waitFor();
    await auditView('Import preview');
  },
  async Restore({ app, auditView }) {
    await chooseBackupFile(app, readFixture('backup/backup-v1.json'));
    await app.getByRole('button', 'Restore this backup').waitFor();
    await auditView('Restore preview');
  },
  ShelfBackground: null,
  Privacy: null,
  About: null,
  async Settings({ app, auditView }) {
    await app.pressReloadingButton('Damage database');
    await app.getByRole('button', 'Try again').waitFor();
    await auditView('Recovery');
  },
};

/** Each route is opened and audited; its function, if any, then audits its sheets and other states. */
export const TOURS = [
  { title: 'books and sessions', launchOptions: { records }, params, routes: BOOK_ROUTES },
  {
    title: 'notes, stats and Pro',
    launchOptions: { records },
    params,
    routes: NOTE_AND_STATS_ROUTES,
  },
  {
    title: 'a fresh install',
    launchOptions: { isOnboardingDone: false },
    params,
    routes: FRESH_INSTALL_ROUTES,
  },
];
