const LIBRARY_TABLES = [
  'books',
  'book_tags',
  'reads',
  'sessions',
  'progress_entries',
  'notes',
  'quotes',
  'voice_notes',
  'goals',
];
const INCREMENT = 'BEGIN UPDATE library_revision SET revision = revision + 1; END';

/** A counter that rises with every change to what a backup holds. */
export const revisionStatements = [
  `CREATE TABLE library_revision (revision INTEGER NOT NULL) STRICT`,
  `INSERT INTO library_revision VALUES (0)`,
  ...LIBRARY_TABLES.flatMap((table) =>
    ['insert', 'update', 'delete'].map(
      (event) =>
        `CREATE TRIGGER ${table}_${event}_revision AFTER ${event} ON ${table} ${INCREMENT}`,
    ),
  ),
  ...['insert', 'update'].map(
    (event) => `CREATE TRIGGER settings_${event}_revision AFTER ${event} ON settings
      WHEN NEW.key = 'background' ${INCREMENT}`,
  ),
];
