const INVARIANT_QUERIES = {
  'active read count matches the shelf': `select id from books
    where (shelf = 'reading') <> (select count(*) from reads where book_id = books.id and status = 'active')`,
  'finished book has a finished read': `select id from books
    where shelf = 'finished' and not exists (select 1 from reads where book_id = books.id and status = 'finished')`,
  'active session belongs to an active read': `select sessions.id from sessions
    join reads on reads.id = read_id where state <> 'ended' and status <> 'active'`,
  'session and read belong to one book': `select sessions.id from sessions
    join reads on reads.id = read_id where reads.book_id <> sessions.book_id`,
  'entry starts at the previous position': `select id from (
      select entry.id, entry.start_position, lag(end_position, 1, reads.start_position)
        over (partition by read_id order by entry.sequence) as previous_position
      from progress_entries entry join reads on reads.id = read_id)
    where start_position <> previous_position`,
  'position is within the length': `select id from reads where length <
    coalesce((select max(end_position) from progress_entries where read_id = reads.id), start_position)`,
  'foreign keys resolve': 'select "table" from pragma_foreign_key_check',
};

/** Returns one line per violated invariant and row. `runSql` resolves to rows as arrays. */
export async function findInvariantViolations(runSql) {
  const violations = [];
  for (const [name, query] of Object.entries(INVARIANT_QUERIES)) {
    for (const [id] of await runSql(query)) violations.push(`${name}: ${id}`);
  }
  return violations;
}
