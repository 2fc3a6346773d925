import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { migrateDatabase } from '@/db/migrations/migrateDatabase';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { buildSampleLibrary } from '../../dev/sample/sampleLibrary';
import { findInvariantViolations } from '../support/invariants';
import { createTestApp } from '../support/testApp';

test('a failed transaction is invisible to a concurrent read and notifies nobody', async () => {
  const { database, runSql } = await createTestApp();
  const scopes = [];
  database.subscribe((scope) => scopes.push(scope));
  const failedWrite = database.write(async (executor) => {
    await executor.run(sql`insert into goals values (2026, 12)`);
    throw new Error('injected failure');
  });
  const concurrentRead = runSql('select * from goals');
  await expect(failedWrite).rejects.toThrow('injected failure');
  expect(await concurrentRead).toEqual([]);

  await database.write((executor) => executor.values(sql`select 1`));
  await database.write(
    (executor) => executor.run(sql`insert into goals values (2026, 12)`),
    'stats',
  );
  expect(scopes).toEqual(['stats']);
});

test('a database of a newer version is refused', async () => {
  const { database, runSql } = await createTestApp();
  await runSql('PRAGMA user_version = 999');
  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('bulk inserts store text that resembles SQL, JSON or a number unchanged', async () => {
  const { seedLibrary, services } = await createTestApp();
  const builder = createLibraryBuilder();
  const titles = ["'); drop table books; --", '["a"]', '1984', '007', 'null', 'back\\slash "q" 📚'];
  titles.forEach((title) => builder.addBook({ title, authors: [title], tags: [title] }));
  await seedLibrary(builder.records);
  for (const book of builder.records.books)
    expect(await services.books.getBook(book.id)).toMatchObject(book);
});

test('the sample library satisfies every invariant', async () => {
  const { device, seedLibrary, runSql } = await createTestApp();
  await seedLibrary(buildSampleLibrary(device.clock.now()));
  expect(await findInvariantViolations(runSql)).toEqual([]);
});
