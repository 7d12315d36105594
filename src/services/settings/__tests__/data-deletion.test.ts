import { DAY_MS } from '@/lib/berlin-time';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { runPaperworkFlow, WITNESS_NAME } from '../../../../dev/testing/paperwork-flow';
import { readAllRows } from '../../../../dev/testing/stored-data';
import { restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

let app;
let operationId;
let personalData;

beforeEach(async () => {
  app = await startTestApp();
  operationId = await runPaperworkFlow(app);
  personalData = app.services.settings.personalData;
});

describe('personal data', () => {
  it('leaves no name, description or note in any table', async () => {
    await personalData.deletePersonalData([operationId]);

    expect(JSON.stringify(await readAllRows(app))).not.toMatch(new RegExp(`${WITNESS_NAME}|rote Jacke|Zeugin`, 'i'));
  });

  it('leaves no file and no shared copy', async () => {
    await personalData.deletePersonalData([operationId]);

    expect(await app.fakes.fileStore.listFiles('')).toEqual([]);
  });

  it('clears the detail of the address', async () => {
    const { operations } = app.services;
    const { id } = await operations.startOperation({
      address: { ...DEMO_ADDRESSES.osterstrasse12, detail: 'bei Müller' },
    });
    await operations.addSecondaryLocation(id, { ...DEMO_ADDRESSES.osterstrasse40, detail: 'bei Müller' });
    await operations.endOperation(id);

    await personalData.deletePersonalData([id]);

    expect(JSON.stringify(await readAllRows(app))).not.toContain('Müller');
  });

  it("empties the system's cache", async () => {
    app.fakes.fileStore.createCacheFile(Uint8Array.of(1));

    await personalData.deletePersonalData([operationId]);

    expect(app.fakes.fileStore.listCacheUris()).toEqual([]);
  });

  it('keeps the times', async () => {
    const [{ started_at, arrived_at, ended_at }] = (await readAllRows(app)).operations;

    await personalData.deletePersonalData([operationId]);

    expect((await readAllRows(app)).operations).toMatchObject([{ started_at, arrived_at, ended_at }]);
  });

  it('keeps the documents of other operations', async () => {
    const otherId = await runPaperworkFlow(app);

    await personalData.deletePersonalData([operationId]);

    expect(await app.services.documents.listStatements(otherId)).toHaveLength(1);
  });
});

describe('retention period', () => {
  beforeEach(() => {
    personalData.preferences.setState({ retentionMonths: 1 });
    app.fakes.clock.advanceTime(32 * DAY_MS);
  });

  it('reports an operation that ended before it', async () => {
    expect(await personalData.findExpiredOperationIds()).toEqual([operationId]);
  });

  it('does not report an operation within it', async () => {
    personalData.preferences.setState({ retentionMonths: 3 });

    expect(await personalData.findExpiredOperationIds()).toEqual([]);
  });

  it('does not report an operation without personal data', async () => {
    await personalData.deletePersonalData([operationId]);

    expect(await personalData.findExpiredOperationIds()).toEqual([]);
  });

  it('stays quiet during an operation', async () => {
    await app.services.operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });

    expect(await personalData.findExpiredOperationIds()).toEqual([]);
  });

  it('stays quiet after a postponement', async () => {
    personalData.postponeReminder();

    expect(await personalData.findExpiredOperationIds()).toEqual([]);
  });

  it('deletes nothing by itself', async () => {
    expect(await (await restartTestApp(app)).services.documents.listStatements(operationId)).toHaveLength(1);
  });
});

describe('all data', () => {
  it('leaves no row', async () => {
    await app.services.deleteAllData();

    expect(Object.values(await readAllRows(await restartTestApp(app))).flat()).toEqual([]);
  });

  it('leaves no file, cached export, setting or key', async () => {
    const { fileStore, settingsStorage, keyStore } = app.fakes;
    fileStore.createCacheFile(Uint8Array.of(1));

    await app.services.deleteAllData();

    expect([
      await fileStore.listFiles(''),
      fileStore.listCacheUris(),
      settingsStorage.getKeys(),
      await keyStore.getKey(),
    ]).toEqual([[], [], [], null]);
  });

  it('works without the database key', async () => {
    await app.fakes.keyStore.deleteKey();
    const lockedOutApp = await restartTestApp(app);

    await lockedOutApp.services.deleteAllData();

    expect((await restartTestApp(lockedOutApp)).services.startup.store.getState().status).toBe('ready');
  });
});
