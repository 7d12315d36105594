import { TEMPORARY_DIRECTORY } from '@/api/files';
import { listTables } from '@/repositories/database/schema-catalog';

import type { FakeApp } from '../fake-app';

/** Returns every row of the database by table name. */
export async function readAllRows({ services: { database } }: FakeApp): Promise<Record<string, unknown[]>> {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name, keyNames } of await listTables(database)) {
    rowsByTable[name] = await database.runQuery(`SELECT * FROM "${name}" ORDER BY ${keyNames.join(', ')}`);
  }
  return rowsByTable;
}

/** Returns the bytes of every permanent file by path, in base64. */
export async function readAllFiles({ fakes: { fileStore } }: FakeApp): Promise<Record<string, string>> {
  const files = (await fileStore.listFiles('')).filter(({ path }) => !path.startsWith(TEMPORARY_DIRECTORY));
  return Object.fromEntries(await Promise.all(files.map(async ({ path }) => [path, await fileStore.readBase64(path)])));
}
