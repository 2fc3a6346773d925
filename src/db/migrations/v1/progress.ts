const COPY_TO_SESSION = `
  UPDATE sessions SET (start_page, end_page, minutes_listened) = (
    SELECT iif(format = 'audio', NULL, NEW.start_position),
      iif(format = 'audio', NULL, NEW.end_position),
      iif(format = 'audio', NEW.end_position - NEW.start_position, NULL)
    FROM reads WHERE id = NEW.read_id)
  WHERE id = NEW.session_id;`;

export const progressStatements = [
  `CREATE TABLE progress_entries (
    id TEXT PRIMARY KEY,
    read_id TEXT NOT NULL REFERENCES reads (id) ON DELETE CASCADE,
    session_id TEXT UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    start_position INTEGER NOT NULL CHECK (start_position >= 0),
    end_position INTEGER NOT NULL CHECK (end_position >= start_position),
    sequence INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX progress_entries_by_read ON progress_entries (read_id, sequence)`,
  `CREATE TRIGGER progress_entries_insert_session AFTER INSERT ON progress_entries
    WHEN NEW.session_id IS NOT NULL BEGIN ${COPY_TO_SESSION} END`,
  `CREATE TRIGGER progress_entries_update_session AFTER UPDATE ON progress_entries
    WHEN NEW.session_id IS NOT NULL BEGIN ${COPY_TO_SESSION} END`,
  `CREATE TRIGGER progress_entries_delete_session AFTER DELETE ON progress_entries
    WHEN OLD.session_id IS NOT NULL BEGIN
      UPDATE sessions SET end_page = NULL, minutes_listened = NULL WHERE id = OLD.session_id;
    END`,
];
