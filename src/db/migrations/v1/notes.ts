export const noteStatements = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    search_key TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE quotes (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    search_key TEXT NOT NULL,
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
    waveform TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  ...['notes', 'quotes', 'voice_notes'].flatMap((table) => [
    `CREATE INDEX ${table}_by_book ON ${table} (book_id, created_at)`,
    `CREATE INDEX ${table}_by_date ON ${table} (created_at)`,
  ]),
];
