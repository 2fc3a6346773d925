const selectEntries = (kind: string, table: string, fields: string) =>
  `SELECT '${kind}' AS kind, id, book_id, created_at, rowid AS sequence, search_key, index_terms,
    (SELECT title FROM books WHERE books.id = book_id) AS book_title,
    json_object(${fields}) AS fields
  FROM ${table}`;

export const noteStatements = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    search_key TEXT NOT NULL,
    index_terms TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE quotes (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    search_key TEXT NOT NULL,
    index_terms TEXT NOT NULL,
    photo_uri TEXT,
    page INTEGER CHECK (page > 0),
    source TEXT NOT NULL CHECK (source IN ('scan', 'clippings', 'manual')),
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE voice_notes (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    file_uri TEXT NOT NULL,
    duration_sec INTEGER NOT NULL CHECK (duration_sec >= 0),
    transcript TEXT,
    search_key TEXT NOT NULL,
    index_terms TEXT NOT NULL,
    waveform TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  ...['notes', 'quotes', 'voice_notes'].flatMap((table) => [
    `CREATE INDEX ${table}_by_book ON ${table} (book_id, created_at)`,
    `CREATE INDEX ${table}_by_date ON ${table} (created_at)`,
  ]),
  `CREATE VIEW note_entries AS ${[
    selectEntries('note', 'notes', `'text', text, 'updatedAt', updated_at`),
    selectEntries(
      'quote',
      'quotes',
      `'text', text, 'photoUri', photo_uri, 'page', page, 'source', source`,
    ),
    selectEntries(
      'voiceNote',
      'voice_notes',
      `'fileUri', file_uri, 'durationSec', duration_sec, 'transcript', transcript,
       'waveform', json(waveform)`,
    ),
  ].join(' UNION ALL ')}`,
];
