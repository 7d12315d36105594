import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { loadShiftDemoData } from '../../../../dev/demo-data/shifts';
import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { fillArchiveWithMedia } from '../../../../dev/testing/large-archive';
import { runPaperworkFlow, WITNESS_NAME } from '../../../../dev/testing/paperwork-flow';
import { readAllFiles, readAllRows } from '../../../../dev/testing/stored-data';
import { restartTestApp, startTestApp } from '../../../../dev/testing/test-app';
import { HEADER_BYTE_COUNT } from '../backup-header';
import { createBackupWriter } from '../backup-stream';

const PASSWORD = 'Grüße vom Elbufer';
const ignoreProgress = () => undefined;

async function createBackup(app, scope = 'everything') {
  await app.services.backup.shareBackup(scope, PASSWORD, ignoreProgress);
  return app.fakes.sharing.sharedFiles.at(-1).bytes;
}

async function restoreBackup(app, bytes, password = PASSWORD) {
  app.fakes.filePicker.setNextFile('backup.streifenbuch', bytes);
  await app.services.backup.pickBackup();
  await (await app.services.backup.unlockPickedBackup(password)).restore(ignoreProgress);
}

async function startUsedApp() {
  const app = await startTestApp();
  await runPaperworkFlow(app);
  return app;
}

async function readStoredData(app) {
  return { rows: await readAllRows(app), files: await readAllFiles(app) };
}

/** Writes an authentic backup with the given records. */
async function writeRecords(app, { schemaVersion = 1, records = [] }) {
  const writer = await createBackupWriter(app.fakes, 'temporary/custom', PASSWORD);
  await writer.writeRecord({
    type: 'manifest',
    scope: 'everything',
    schemaVersion,
    createdAt: '2027-01-10T09:00:00Z',
    settings: {},
  });
  for (const record of [...records, { type: 'end' }]) await writer.writeRecord(record);
  return app.fakes.fileStore.readBytes('temporary/custom');
}

describe('round trip', () => {
  it('restores 1,000 operations with media, row for row and byte for byte', async () => {
    const oldPhone = await startUsedApp();
    await fillArchiveWithMedia(oldPhone, { operationCount: 1000, pointsPerOperation: 12, audioByteCount: 2000 });
    await loadShiftDemoData(oldPhone);
    const newPhone = await startTestApp();

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect(await readStoredData(await restartTestApp(newPhone))).toEqual(await readStoredData(oldPhone));
  });

  it('restores a file that spans several frames', async () => {
    const [oldPhone, newPhone] = [await startTestApp(), await startTestApp()];
    await fillArchiveWithMedia(oldPhone, { operationCount: 1, pointsPerOperation: 1, audioByteCount: 2_200_001 });

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect(await readAllFiles(newPhone)).toEqual(await readAllFiles(oldPhone));
  });

  it('replaces what was on the phone', async () => {
    const [oldPhone, newPhone] = [await startUsedApp(), await startUsedApp()];

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect(await readStoredData(await restartTestApp(newPhone))).toEqual(await readStoredData(oldPhone));
  });

  it('carries preferences', async () => {
    const [oldPhone, newPhone] = [await startTestApp(), await startTestApp()];
    oldPhone.services.operations.preferences.setState({ isSpeedLoggingEnabled: false });

    await restoreBackup(newPhone, await createBackup(oldPhone));

    expect((await restartTestApp(newPhone)).services.operations.preferences.getState().isSpeedLoggingEnabled).toBe(
      false,
    );
  });

  it('restores the calendar alone and keeps the operations', async () => {
    const [oldPhone, newPhone] = [await startUsedApp(), await startUsedApp()];
    await loadShiftDemoData(oldPhone);
    const { operations } = await readAllRows(newPhone);
    const { shift_patterns } = await readAllRows(oldPhone);

    await restoreBackup(newPhone, await createBackup(oldPhone, 'calendar'));

    expect(shift_patterns).not.toEqual([]);
    expect(await readAllRows(newPhone)).toMatchObject({ operations, shift_patterns });
  });

  it('accepts the password with decomposed umlauts and a trailing space', async () => {
    const [oldPhone, newPhone] = [await startUsedApp(), await startTestApp()];

    await restoreBackup(newPhone, await createBackup(oldPhone), `${PASSWORD.normalize('NFD')} `);

    expect((await readAllRows(newPhone)).operations).toHaveLength(1);
  });
});

describe('creation', () => {
  it('writes no readable text', async () => {
    expect(Buffer.from(await createBackup(await startUsedApp())).includes(WITNESS_NAME)).toBe(false);
  });

  it('waits for the end of an operation', async () => {
    const app = await startTestApp();
    await app.services.operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });

    await expect(createBackup(app)).rejects.toMatchObject({
      userMessage: expect.stringContaining('laufenden Einsatzes'),
    });
  });

  it('names full storage', async () => {
    const app = await startTestApp();
    app.fakes.conditions.setState({ isStorageFull: true });

    await expect(createBackup(app)).rejects.toMatchObject({ userMessage: expect.stringContaining('Speicher voll') });
  });
});

describe('refusal', () => {
  let backup;
  let phone;
  let originalData;

  beforeAll(async () => {
    const oldPhone = await startTestApp();
    await fillArchiveWithMedia(oldPhone, { operationCount: 3, pointsPerOperation: 3, audioByteCount: 300 });
    backup = await createBackup(oldPhone);
    phone = await startUsedApp();
    originalData = await readStoredData(phone);
  });

  /** Returns the problem that the restore names, after checking that it changed nothing. */
  async function findProblem(bytes, password) {
    const error = await restoreBackup(phone, bytes, password).catch((cause) => cause);
    expect(await readStoredData(phone)).toEqual(originalData);
    return error?.problem;
  }

  const flipBit = (offset) => backup.map((byte, index) => (index === offset ? byte ^ 1 : byte));
  const sampleOffsets = () =>
    fc.sample(fc.noBias(fc.integer({ min: HEADER_BYTE_COUNT, max: backup.length - 1 })), { seed: 9, numRuns: 12 });

  it('names a wrong password', async () => {
    expect(await findProblem(backup, 'Grüße vom Alsterufer')).toBe('wrongPassword');
  });

  it('names a file of another kind', async () => {
    expect(await findProblem(new TextEncoder().encode('%PDF-1.7'))).toBe('notABackup');
  });

  it('names a truncated file', async () => {
    for (const length of [20, ...sampleOffsets(), backup.length - 1]) {
      expect(await findProblem(backup.slice(0, length))).toBe('truncated');
    }
  });

  it('names a changed bit', async () => {
    for (const offset of [20, HEADER_BYTE_COUNT + 1, ...sampleOffsets(), backup.length - 1]) {
      expect(await findProblem(flipBit(offset))).toBe('altered');
    }
  });

  it('names appended bytes', async () => {
    expect(await findProblem(concatBytes(backup, Uint8Array.of(0)))).toBe('altered');
  });

  it('names a newer format', async () => {
    expect(await findProblem(backup.with('STREIFENBUCH'.length, 2))).toBe('newerVersion');
  });

  it('names a newer schema', async () => {
    expect(await findProblem(await writeRecords(phone, { schemaVersion: 99 }))).toBe('newerVersion');
  });

  it('refuses a path outside the file store', async () => {
    const records = [{ type: 'file', path: '../SQLite/streifenbuch.db', byteCount: 0 }];

    expect(await findProblem(await writeRecords(phone, { records }))).toBe('altered');
  });

  it('refuses a table that the schema lacks', async () => {
    const records = [{ type: 'rows', tableName: 'sqlite_schema', columnNames: ['name'], rows: [['x']] }];

    expect(await findProblem(await writeRecords(phone, { records }))).toBe('altered');
  });
});
