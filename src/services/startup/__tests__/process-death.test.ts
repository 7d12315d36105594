import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { createEncryptedDatabaseFile } from '../../../../dev/testing/encrypted-database-file';

const KEY = '5a'.repeat(32);
const KILL_COUNT = 200;
const DATABASE_COUNT = 4;

// Inside the project, so that the bundle finds the native SQLite module.
const directory = mkdtempSync(path.resolve('node_modules/.process-death-'));
const writerPath = path.join(directory, 'writer.cjs');

beforeAll(() => {
  buildSync({
    entryPoints: ['dev/testing/write-until-killed.ts'],
    outfile: writerPath,
    bundle: true,
    minify: true,
    platform: 'node',
    external: ['better-sqlite3-multiple-ciphers'],
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

function runWriter(databasePath, fatalCallIndex) {
  return new Promise((resolve, reject) => {
    execFile(process.execPath, [writerPath, databasePath, KEY, String(fatalCallIndex)], (error, stdout) =>
      error?.signal === 'SIGKILL' ? resolve(stdout.split('\n').filter(Boolean)) : reject(error),
    );
  });
}

async function findFaults(databasePath, acknowledgedRows) {
  const connection = await createEncryptedDatabaseFile(databasePath).open(KEY);
  const faults = await connection.runQuery("SELECT * FROM pragma_quick_check WHERE quick_check <> 'ok'");
  for (const row of acknowledgedRows) {
    const [table, id] = row.split(' ');
    if ((await connection.runQuery(`SELECT 1 FROM ${table} WHERE id = ?`, [id])).length === 0) {
      faults.push(`missing ${row}`);
    }
  }
  await connection.close();
  return faults;
}

async function killRepeatedly(databaseIndex) {
  const databasePath = path.join(directory, `${databaseIndex}.db`);
  const fatalCallIndexes = fc.sample(fc.noBias(fc.nat(80)), {
    seed: databaseIndex,
    numRuns: KILL_COUNT / DATABASE_COUNT,
  });
  const acknowledgedRows = [];
  const faults = [];
  for (const fatalCallIndex of fatalCallIndexes) {
    const rows = await runWriter(databasePath, fatalCallIndex);
    acknowledgedRows.push(...rows);
    faults.push(...(await findFaults(databasePath, rows)));
  }
  faults.push(...(await findFaults(databasePath, acknowledgedRows)));
  return { faults, acknowledgedRows };
}

it('keeps every acknowledged write through 200 kills', async () => {
  const results = await Promise.all(Array.from({ length: DATABASE_COUNT }, (_, index) => killRepeatedly(index)));

  expect(results.flatMap(({ faults }) => faults)).toEqual([]);
  expect(results.flatMap(({ acknowledgedRows }) => acknowledgedRows).length).toBeGreaterThan(KILL_COUNT);
}, 400_000);
