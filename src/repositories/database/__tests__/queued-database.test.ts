import { startTestApp } from '../../../../dev/testing/test-app';

async function createDatabaseWithTable() {
  const { database } = (await startTestApp()).services;
  await database.runStatement('CREATE TABLE samples (name TEXT PRIMARY KEY)');
  return database;
}

it('rolls back a failing transaction', async () => {
  const database = await createDatabaseWithTable();

  const result = database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO samples VALUES ('first')");
    await transaction.runStatement("INSERT INTO samples VALUES ('first')");
  });

  await expect(result).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  expect(await database.runQuery('SELECT name FROM samples')).toEqual([]);
});

it('keeps a write that arrives during a failing transaction', async () => {
  const database = await createDatabaseWithTable();
  let concurrentWrite;

  await database
    .runTransaction(async (transaction) => {
      concurrentWrite = database.runStatement("INSERT INTO samples VALUES ('concurrent')");
      await transaction.runStatement('INSERT INTO missing_table VALUES (1)');
    })
    .catch(() => undefined);
  await concurrentWrite;

  expect(await database.runQuery('SELECT name FROM samples')).toEqual([{ name: 'concurrent' }]);
});

it('reports a full disk, not the failed rollback', async () => {
  const database = await createDatabaseWithTable();
  await database.runQuery('PRAGMA max_page_count = 1');

  const result = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO samples VALUES (?)', ['x'.repeat(1_000_000)]),
  );

  await expect(result).rejects.toMatchObject({ message: 'database or disk is full' });
});

it('enforces foreign keys', async () => {
  const database = await createDatabaseWithTable();

  expect(await database.runQuery('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});
