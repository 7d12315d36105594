import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createEncryptedDatabaseFile } from '../../../../dev/testing/encrypted-database-file';
import { runPaperworkFlow, WITNESS_NAME } from '../../../../dev/testing/paperwork-flow';
import { createFakes, restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

const directory = mkdtempSync(path.join(os.tmpdir(), 'streifenbuch-'));

afterAll(() => rmSync(directory, { recursive: true }));

async function createClosedDatabase({ schemaVersion = 0 } = {}) {
  const databasePath = path.join(directory, `${crypto.randomUUID()}.db`);
  const app = await startTestApp(createFakes({ databaseFile: createEncryptedDatabaseFile(databasePath) }));
  const operationId = await runPaperworkFlow(app);
  if (schemaVersion > 0) {
    await app.services.database.runStatement(`PRAGMA user_version = ${schemaVersion}`);
  }
  await app.services.database.close();
  return { app, operationId, readFile: () => readFileSync(databasePath) };
}

const getStatus = (app) => app.services.startup.store.getState().status;

it('stores no readable text', async () => {
  const { readFile } = await createClosedDatabase();

  expect([readFile().includes(WITNESS_NAME), readFile().includes('SQLite format')]).toEqual([false, false]);
});

it('opens with the right key', async () => {
  const { app, operationId } = await createClosedDatabase();

  const { documents } = (await restartTestApp(app)).services;

  expect(await documents.listStatements(operationId)).toMatchObject([{ content: { lastName: WITNESS_NAME } }]);
});

it('asks for recovery with a wrong key', async () => {
  const { app } = await createClosedDatabase();
  await app.fakes.keyStore.setKey('ab'.repeat(32));

  expect(getStatus(await restartTestApp(app))).toBe('keyUnavailable');
});

it('asks for recovery with a missing key', async () => {
  const { app } = await createClosedDatabase();
  await app.fakes.keyStore.deleteKey();

  expect(getStatus(await restartTestApp(app))).toBe('keyUnavailable');
});

it('replaces neither a missing key nor its database', async () => {
  const { app, readFile } = await createClosedDatabase();
  const originalBytes = readFile();
  await app.fakes.keyStore.deleteKey();

  await restartTestApp(app);

  expect([await app.fakes.keyStore.getKey(), readFile().equals(originalBytes)]).toEqual([null, true]);
});

it('keeps all files while the key is missing', async () => {
  const { app } = await createClosedDatabase();
  const originalFiles = await app.fakes.fileStore.listFiles('operations');
  await app.fakes.keyStore.deleteKey();

  await restartTestApp(app);

  expect(await app.fakes.fileStore.listFiles('operations')).toEqual(originalFiles);
});

it('opens on a retry once the key is back', async () => {
  const { app } = await createClosedDatabase();
  const key = await app.fakes.keyStore.getKey();
  await app.fakes.keyStore.deleteKey();
  const restartedApp = await restartTestApp(app);

  await app.fakes.keyStore.setKey(key);
  await restartedApp.services.startup.start();

  expect(getStatus(restartedApp)).toBe('ready');
});

it('refuses a database from a newer version without changing it', async () => {
  const { app, readFile } = await createClosedDatabase({ schemaVersion: 99 });
  const originalBytes = readFile();

  const status = getStatus(await restartTestApp(app));

  expect([status, readFile().equals(originalBytes)]).toEqual(['newerDatabase', true]);
});
