/** Formats one line of an Open Library editions, works, authors, redirects or deletes dump. */
export function formatDumpRow(type: string, key: string, fields: object, revision = 1): string {
  const modifiedAt = '2024-05-01T12:00:00.000000';
  const record = {
    ...fields,
    key,
    revision,
    type: { key: `/type/${type}` },
    last_modified: { type: '/type/datetime', value: modifiedAt },
  };
  return [record.type.key, key, revision, modifiedAt, JSON.stringify(record)].join('\t');
}
