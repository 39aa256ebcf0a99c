import { sql } from 'drizzle-orm';

import { createMemorySqliteDriver } from '@test/memory-sqlite-driver';

import { createDatabase } from '../connection';
import { migrateDatabase } from '../migrate';

const CREATE_TABLE = 'create table items (name text)';

async function createMigratedDatabase() {
  const { db } = createDatabase(await createMemorySqliteDriver().openConnection('test.db'));
  await migrateDatabase(db, [CREATE_TABLE]);
  return db;
}

it('keeps a write that was issued during another transaction’s rollback', async () => {
  const db = await createMigratedDatabase();

  await Promise.allSettled([
    db.transaction(async (tx) => {
      await tx.run(sql`insert into items values ('rolled back')`);
      throw new Error('Rollback');
    }),
    db.run(sql`insert into items values ('kept')`),
  ]);

  expect(await db.values(sql`select name from items`)).toEqual([['kept']]);
});

it('applies only the new migrations to a database that holds data', async () => {
  const db = await createMigratedDatabase();
  await db.run(sql`insert into items values ('kept')`);

  await migrateDatabase(db, [CREATE_TABLE, 'alter table items add size integer default 3']);

  expect(await db.values(sql`select * from items`)).toEqual([['kept', 3]]);
});

it('leaves the data unchanged when a migration fails', async () => {
  const db = await createMigratedDatabase();
  await db.run(sql`insert into items values ('kept')`);

  await expect(migrateDatabase(db, [CREATE_TABLE, 'delete from items', 'invalid'])).rejects.toThrow(
    'invalid',
  );

  expect(await db.values(sql`select * from items`)).toEqual([['kept']]);
});
