import { openNodeConnection } from '../../../../tools/lib/node-database';
import { migrateDatabase } from '../migrate-database';

const FIRST_MIGRATION = "CREATE TABLE samples (name TEXT); INSERT INTO samples VALUES ('kept')";

it('runs only the migrations that a database lacks', async () => {
  const connection = openNodeConnection(':memory:');
  await migrateDatabase(connection, [FIRST_MIGRATION]);

  await migrateDatabase(connection, [FIRST_MIGRATION, 'ALTER TABLE samples ADD COLUMN size INTEGER DEFAULT 1']);

  expect(await connection.runQuery('SELECT * FROM samples')).toEqual([{ name: 'kept', size: 1 }]);
});

it('undoes a migration that fails halfway', async () => {
  const connection = openNodeConnection(':memory:');

  await migrateDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM samples; INVALID']).catch(() => undefined);

  expect(await connection.runQuery('SELECT name, user_version FROM samples, pragma_user_version')).toEqual([
    { name: 'kept', user_version: 1 },
  ]);
});

it('has no BLOB column, which a backup could not carry', async () => {
  const connection = openNodeConnection(':memory:');
  await migrateDatabase(connection);

  const blobColumns = await connection.runQuery(`
    SELECT tables.name FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
    WHERE columns.type IN ('BLOB', 'ANY')`);

  expect(blobColumns).toEqual([]);
});
