const buildSummaryUpdate = (bookId: string) => `
  UPDATE books SET
    latest_read_rating = (
      SELECT rating FROM reads WHERE book_id = ${bookId} AND rating IS NOT NULL
      ORDER BY sort_key DESC, sequence DESC LIMIT 1),
    (last_finished_at, finished_read_count, abandoned_read_count) = (
      SELECT max(finished_at), count(*) FILTER (WHERE status = 'finished'),
        count(*) FILTER (WHERE status = 'abandoned')
      FROM reads WHERE book_id = ${bookId})
  WHERE id = ${bookId};`;

export const readStatements = [
  `CREATE TABLE reads (
    id TEXT PRIMARY KEY,
    book_id TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('active', 'finished', 'abandoned')),
    started_at TEXT,
    finished_at TEXT CHECK (finished_at >= started_at),
    abandoned_at TEXT CHECK (abandoned_at >= started_at),
    sort_date TEXT,
    read_earlier INTEGER NOT NULL,
    rating INTEGER CHECK (rating BETWEEN 1 AND 10),
    format TEXT NOT NULL CHECK (format IN ('print', 'ebook', 'audio')),
    length INTEGER CHECK (length > 0),
    start_position INTEGER NOT NULL CHECK (start_position >= 0),
    sequence INTEGER NOT NULL,
    sort_key TEXT GENERATED ALWAYS AS (CASE status
      WHEN 'active' THEN '9999'
      WHEN 'finished' THEN coalesce(finished_at, '')
      ELSE coalesce(abandoned_at, sort_date, '') END),
    CHECK (read_earlier = (status = 'finished' AND finished_at IS NULL)),
    CHECK (finished_at IS NULL OR status = 'finished'),
    CHECK (abandoned_at IS NULL OR status = 'abandoned')
  ) STRICT`,
  `CREATE INDEX reads_by_book ON reads (book_id, sort_key, sequence)`,
  `CREATE INDEX reads_by_finish_date ON reads (finished_at) WHERE finished_at IS NOT NULL`,
  `CREATE UNIQUE INDEX reads_one_active ON reads (book_id) WHERE status = 'active'`,
  `CREATE TRIGGER reads_insert_summary AFTER INSERT ON reads
    BEGIN ${buildSummaryUpdate('NEW.book_id')} END`,
  `CREATE TRIGGER reads_update_summary AFTER UPDATE ON reads
    BEGIN ${buildSummaryUpdate('NEW.book_id')} END`,
  `CREATE TRIGGER reads_delete_summary AFTER DELETE ON reads
    BEGIN ${buildSummaryUpdate('OLD.book_id')} END`,
  `CREATE TABLE undo_records (
    book_id TEXT PRIMARY KEY REFERENCES books (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    action TEXT NOT NULL,
    history_hash INTEGER NOT NULL,
    inverse_change TEXT NOT NULL,
    deleted_log TEXT NOT NULL
  ) STRICT`,
];
