type Row = 'OLD' | 'NEW';
/** Builds the statements that add the contribution of NEW to the roll-ups, or subtract that of OLD. */
type BuildChanges = (row: Row) => string;

const SIGNS = { OLD: '-', NEW: '+' };

/** Adds SQL expressions, evaluated for each row of the `source` clauses, to the totals of `date`. */
function buildDayChange(
  row: Row,
  date: string,
  { pages = '0', readMs = '0', finished = '0', activity = '0' },
  source: string,
) {
  return `
    INSERT INTO daily_totals
    SELECT ${date}, ${[pages, readMs, finished, activity].map((value) => `${SIGNS[row]}(${value})`).join(', ')}
    ${source}
    ON CONFLICT (date) DO UPDATE SET
      page_count = page_count + excluded.page_count,
      read_ms = read_ms + excluded.read_ms,
      finished_count = finished_count + excluded.finished_count,
      activity_count = activity_count + excluded.activity_count;`;
}

function buildTagChange(row: Row, read: string, tag: string, sourceTable: string) {
  return `
    INSERT INTO tag_totals
    SELECT coalesce(CAST(substr(${read}.finished_at, 1, 4) AS INTEGER), -1),
      ${tag}.tag_key, ${tag}.name, ${SIGNS[row]}1
    FROM ${sourceTable} WHERE ${read}.book_id = ${tag}.book_id AND ${read}.status = 'finished'
    ON CONFLICT (year, tag_key, name) DO UPDATE SET read_count = read_count + excluded.read_count;`;
}

const buildSessionChanges: BuildChanges = (row) => {
  const isEnded = `${row}.state = 'ended'`;
  const isStreakSession = `${row}.read_ms >= 60000`;
  return (
    buildDayChange(
      row,
      `${row}.last_ran_on`,
      { readMs: `${row}.read_ms`, activity: isStreakSession },
      `WHERE ${isEnded} AND ${row}.read_ms > 0`,
    ) +
    buildDayChange(
      row,
      `${row}.started_on`,
      { activity: '1' },
      `WHERE ${isEnded} AND ${isStreakSession} AND ${row}.started_on <> ${row}.last_ran_on`,
    )
  );
};

function buildLoggedChange(row: Row, read: string, entry: string, sourceTable: string) {
  const distance = `(${entry}.end_position - ${entry}.start_position)`;
  return buildDayChange(
    row,
    `${entry}.date`,
    {
      pages: `iif(${read}.format = 'audio', 0, ${distance})`,
      readMs: `iif(${read}.format = 'audio' AND ${entry}.session_id IS NULL, ${distance} * 60000, 0)`,
      activity: '1',
    },
    `FROM ${sourceTable} WHERE ${read}.id = ${entry}.read_id AND ${distance} > 0`,
  );
}

const buildPosition = (read: string, entryCondition = 'TRUE') => `max(${read}.start_position,
  coalesce((SELECT max(end_position) FROM progress_entries
    WHERE read_id = ${read}.id AND ${entryCondition}), 0))`;

const buildEntryChanges: BuildChanges = (row) => {
  // Pages that no other entry reaches; they leave the unlogged remainder of a finished read.
  const reachedPages = `(min(reads.length, ${row}.end_position)
    - ${buildPosition('reads', `progress_entries.id <> ${row}.id`)})`;
  return (
    buildLoggedChange(row, 'reads', row, 'reads') +
    buildDayChange(
      row,
      'reads.finished_at',
      { pages: `-${reachedPages}` },
      `FROM reads WHERE reads.id = ${row}.read_id AND reads.finished_at IS NOT NULL
        AND reads.format <> 'audio' AND ${reachedPages} > 0`,
    )
  );
};

const buildReadChanges: BuildChanges = (row) => {
  const remainder = `max(0, coalesce(${row}.length, 0) - ${buildPosition(row)})`;
  return (
    buildLoggedChange(row, row, 'progress_entries', 'progress_entries') +
    buildDayChange(
      row,
      `${row}.finished_at`,
      { pages: `iif(${row}.format = 'audio', 0, ${remainder})`, finished: '1' },
      `WHERE ${row}.finished_at IS NOT NULL`,
    ) +
    buildTagChange(row, row, 'book_tags', 'book_tags')
  );
};

/**
 * A contribution that joins two tables is subtracted by whichever row is deleted first. Delete
 * triggers run BEFORE, because a cascade removes the child rows ahead of the parent's AFTER triggers.
 */
function buildTriggers(table: string, columns: string, buildChanges: BuildChanges): string[] {
  return [
    `CREATE TRIGGER ${table}_insert_totals AFTER INSERT ON ${table}
      BEGIN ${buildChanges('NEW')} END`,
    `CREATE TRIGGER ${table}_update_totals AFTER UPDATE OF ${columns} ON ${table}
      BEGIN ${buildChanges('OLD')} ${buildChanges('NEW')} END`,
    `CREATE TRIGGER ${table}_delete_totals BEFORE DELETE ON ${table}
      BEGIN ${buildChanges('OLD')} END`,
  ];
}

export const statsStatements = [
  `CREATE TABLE goals (
    year INTEGER PRIMARY KEY,
    target_books INTEGER NOT NULL CHECK (target_books > 0)
  ) STRICT`,
  `CREATE TABLE daily_totals (
    date TEXT PRIMARY KEY,
    page_count INTEGER NOT NULL,
    read_ms INTEGER NOT NULL,
    finished_count INTEGER NOT NULL,
    activity_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER daily_totals_delete_empty AFTER UPDATE ON daily_totals
    WHEN NOT (NEW.page_count OR NEW.read_ms OR NEW.finished_count OR NEW.activity_count)
    BEGIN DELETE FROM daily_totals WHERE date = NEW.date; END`,
  `CREATE TABLE tag_totals (
    year INTEGER NOT NULL,
    tag_key TEXT NOT NULL,
    name TEXT NOT NULL,
    read_count INTEGER NOT NULL,
    PRIMARY KEY (year, tag_key, name)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER tag_totals_delete_empty AFTER UPDATE ON tag_totals WHEN NEW.read_count = 0
    BEGIN
      DELETE FROM tag_totals WHERE year = NEW.year AND tag_key = NEW.tag_key AND name = NEW.name;
    END`,
  `CREATE INDEX reads_finished ON reads (finished_at, book_id) WHERE status = 'finished'`,
  `CREATE INDEX progress_entries_by_position ON progress_entries (read_id, end_position)`,
  ...buildTriggers('sessions', 'state, read_ms, started_on, last_ran_on', buildSessionChanges),
  ...buildTriggers(
    'progress_entries',
    'read_id, session_id, date, start_position, end_position',
    buildEntryChanges,
  ),
  ...buildTriggers(
    'reads',
    'book_id, status, finished_at, format, length, start_position',
    buildReadChanges,
  ),
  ...buildTriggers('book_tags', 'book_id, tag_key, name', (row) =>
    buildTagChange(row, 'reads', row, 'reads'),
  ),
];
