import { PACK_FORMAT_VERSION } from '@/models/regions/pack-info';

import { installPack } from '../../../../dev/demo-data/install-pack';
import type { FakeApp } from '../../../../dev/fake-app';
import { buildRegionPack, REGION_ORIGIN } from '../../../../dev/testing/region-builders';
import { createFakes, restartTestApp, startTestApp } from '../../../../dev/testing/test-app';
import { openPack } from '../../../../tools/packs/open-pack';
import { STALL_TIMEOUT_MS } from '../pack-download';
import { IMPORT_TASK_KEY } from '../pack-manager';

const OLD_VERSION = '2027-01-01T00:00:00.000Z';
const NEW_VERSION = '2027-01-08T00:00:00.000Z';
const oldPack = buildRegionPack({ version: OLD_VERSION });
const newPack = buildRegionPack({ version: NEW_VERSION });

function changeByte(content: Buffer, offset: number, value = content[offset] ^ 1) {
  return Buffer.from(content).fill(value, offset, offset + 1);
}

const withFormatVersion = (version: number) => changeByte(newPack, 63, version);

let app: FakeApp;

async function publishUpdate(content: Uint8Array) {
  const { info } = await openPack(newPack);
  app.fakes.packHost.publishFile('test.sqlite', content);
  return { ...info, formatVersion: PACK_FORMAT_VERSION, fileName: 'test.sqlite', sizeBytes: newPack.length };
}

async function getWorkingVersions() {
  const packs = await app.services.regions.getOpenPacks();
  await Promise.all(packs.map(({ database }) => database.runQuery('SELECT * FROM pack_info')));
  return packs.map(({ info }) => info.version);
}

const getTask = (key = 'test') => app.services.regions.taskStore.getState()[key];
const listFiles = () => app.fakes.fileStore.listFiles('');
const waitForDownloadStart = () => jest.advanceTimersByTimeAsync(1);

beforeEach(async () => {
  app = await startTestApp();
  await installPack(app, oldPack);
});

afterEach(() => jest.useRealTimers());

describe('registry', () => {
  it('opens the installed packs after a restart', async () => {
    app = await restartTestApp(app);

    expect(await getWorkingVersions()).toEqual([OLD_VERSION]);
  });

  it('keeps the object of a pack while another one is installed', async () => {
    const [pack] = await app.services.regions.getOpenPacks();

    await installPack(app, buildRegionPack({ id: 'west' }));

    expect((await app.services.regions.getOpenPacks()).map((other) => other === pack)).toEqual([true, false]);
  });

  it('hides a pack of kilometre markers from the users of street data', async () => {
    const kilometrePoints = [{ ...REGION_ORIGIN, road: 'A7', kilometre: 150 }];
    await installPack(app, buildRegionPack({ id: 'motorways', sources: { osm: undefined, kilometrePoints } }));

    expect((await app.services.regions.getOpenPacks()).map(({ info }) => info.id)).toEqual(['test']);
  });

  it('refuses writes to a pack', async () => {
    const [{ database }] = await app.services.regions.getOpenPacks();

    await expect(database.runQuery('DELETE FROM pack_info RETURNING json')).rejects.toMatchObject({
      code: 'SQLITE_READONLY',
    });
  });

  it('deletes the file of a deleted pack', async () => {
    await app.services.regions.deletePack('test');

    expect([await getWorkingVersions(), await listFiles()]).toEqual([[], []]);
  });

  it('finishes an update that process death interrupted', async () => {
    await app.fakes.fileStore.writeBytes('regions/test.9999999999999.sqlite', newPack);

    app = await restartTestApp(app);

    expect([await getWorkingVersions(), (await listFiles()).length]).toEqual([[NEW_VERSION], 1]);
  });

  it('lists a pack of an older format without using it', async () => {
    await app.fakes.fileStore.writeBytes((await listFiles())[0].path, withFormatVersion(PACK_FORMAT_VERSION - 1));

    app = await restartTestApp(app);

    expect(await app.services.regions.listInstalledPacks()).toMatchObject([{ id: 'test', problem: 'formatTooOld' }]);
    expect(await getWorkingVersions()).toEqual([]);
  });
});

describe('download', () => {
  it('replaces the installed pack and its file', async () => {
    await app.services.regions.downloadPack(await publishUpdate(newPack));

    expect([await getWorkingVersions(), (await listFiles()).length]).toEqual([[NEW_VERSION], 1]);
  });

  it('reports its progress and then the verification', async () => {
    const steps: string[] = [];
    app.services.regions.taskStore.subscribe(({ test }) => steps.push(test ? `${test.phase} ${test.percent}` : 'done'));

    await app.services.regions.downloadPack(await publishUpdate(newPack));

    expect([steps[0], steps[10], ...steps.slice(-3)]).toEqual([
      'downloading 0',
      'downloading 50',
      'downloading 100',
      'verifying 0',
      'done',
    ]);
  });

  it.each([
    ['truncated', newPack.subarray(0, -5000), 'unvollständig'],
    ['changed in one bit', changeByte(newPack, newPack.length - 2000), 'beschädigt'],
    ['of a newer format', withFormatVersion(PACK_FORMAT_VERSION + 1), 'neuere Version'],
    ['of an older format', withFormatVersion(PACK_FORMAT_VERSION - 1), 'veraltetes Format'],
    ['a web page', Buffer.from('<html>Hotspot login</html>'.repeat(9)), 'keine Offline-Region'],
    ['larger than announced', Buffer.concat([newPack, newPack]), 'passt nicht zur Liste'],
  ])('keeps the installed pack when the file is %s', async (_, content, message) => {
    await app.services.regions.downloadPack(await publishUpdate(content));

    expect(getTask()).toEqual({ phase: 'failed', message: expect.stringContaining(message) });
    expect([await getWorkingVersions(), (await listFiles()).length]).toEqual([[OLD_VERSION], 1]);
  });

  it.each([
    ['storage fills up', { isStorageFull: true }, 'Nicht genug Speicherplatz'],
    ['connection drops', { network: 'offline' as const }, 'unterbrochen'],
  ])('keeps the installed pack when the %s halfway', async (_, conditions, message) => {
    app.services.regions.taskStore.subscribe(
      ({ test }) => test?.percent === 50 && app.fakes.conditions.setState(conditions),
    );

    await app.services.regions.downloadPack(await publishUpdate(newPack));

    expect(getTask()).toEqual({ phase: 'failed', message: expect.stringContaining(message) });
    expect([await getWorkingVersions(), (await listFiles()).length]).toEqual([[OLD_VERSION], 1]);
  });

  it('leaves neither a message nor a file when cancelled', async () => {
    app.services.regions.taskStore.subscribe(({ test }) => test?.percent === 50 && test.cancel());

    await app.services.regions.downloadPack(await publishUpdate(newPack));

    expect([getTask(), await getWorkingVersions(), (await listFiles()).length]).toEqual([undefined, [OLD_VERSION], 1]);
  });

  it('does not install an update of a pack that is deleted meanwhile', async () => {
    const download = app.services.regions.downloadPack(await publishUpdate(newPack));

    await Promise.all([app.services.regions.deletePack('test'), download]);

    expect([await getWorkingVersions(), await listFiles()]).toEqual([[], []]);
  });

  it('fails when no data arrives within the stall timeout', async () => {
    const entry = await publishUpdate(newPack);
    jest.useFakeTimers();
    app.fakes.conditions.setState({ network: 'hanging' });

    const download = app.services.regions.downloadPack(entry);
    await waitForDownloadStart();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    await download;

    expect(getTask()).toEqual({ phase: 'failed', message: expect.stringContaining('unterbrochen') });
  });

  it('ignores a second request while the first one runs', async () => {
    const entry = await publishUpdate(newPack);

    const results = await Promise.all([entry, entry].map(app.services.regions.downloadPack));

    expect(results.map((info) => info?.id)).toEqual(['test', undefined]);
  });
});

describe('import', () => {
  it('installs the picked file whatever its name', async () => {
    app.fakes.filePicker.setNextFile('Kopie von Region (2).bin', newPack);

    await app.services.regions.importPack();

    expect(await getWorkingVersions()).toEqual([NEW_VERSION]);
  });

  it('reports an empty file', async () => {
    app.fakes.filePicker.setNextFile('empty.sqlite', new Uint8Array());

    await app.services.regions.importPack();

    expect(getTask(IMPORT_TASK_KEY)).toMatchObject({ message: expect.stringContaining('keine Offline-Region') });
  });

  it('forgets a failure on request', async () => {
    app.fakes.filePicker.setNextFile('empty.sqlite', new Uint8Array());
    await app.services.regions.importPack();

    app.services.regions.clearFailedTasks();

    expect(getTask(IMPORT_TASK_KEY)).toBeUndefined();
  });

  it('reports nothing when the picker is cancelled', async () => {
    expect([await app.services.regions.importPack(), getTask(IMPORT_TASK_KEY)]).toEqual([null, undefined]);
  });
});

describe('verification', () => {
  it('stops using a pack whose file has changed', async () => {
    const [pack] = await app.services.regions.listInstalledPacks();
    await app.fakes.fileStore.writeBytes(pack.path, changeByte(oldPack, 9000));

    await app.services.regions.verifyPack(pack);

    expect(await app.services.regions.listInstalledPacks()).toMatchObject([{ problem: 'corrupt' }]);
    expect(await getWorkingVersions()).toEqual([]);
  });

  it('remembers a failed verification after a restart', async () => {
    const [pack] = await app.services.regions.listInstalledPacks();
    await app.fakes.fileStore.writeBytes(pack.path, changeByte(oldPack, oldPack.length - 1));
    await app.services.regions.verifyPack(pack);

    app = await restartTestApp(app);

    expect(await app.services.regions.listInstalledPacks()).toMatchObject([{ id: 'test', problem: 'corrupt' }]);
  });
});

describe('offers', () => {
  const publishIndex = (index: object) =>
    app.fakes.packHost.publishFile('index.json', Buffer.from(JSON.stringify(index)));

  it('prefers the compatible entry of a pack to a newer incompatible one', async () => {
    const entry = await publishUpdate(newPack);
    publishIndex({ packs: [{ ...entry, version: '2028-01-01T00:00:00.000Z', formatVersion: 99 }, entry] });

    expect(await app.services.regions.fetchOffers()).toEqual({ isOffline: false, value: [entry] });
  });

  it('rejects an index whose file name leaves the directory', async () => {
    publishIndex({ packs: [{ ...(await publishUpdate(newPack)), fileName: '../test.sqlite' }] });

    await expect(app.services.regions.fetchOffers()).rejects.toThrow('invalidIndex');
  });

  it('offers nothing in a build without a host', async () => {
    const { services } = await startTestApp({ ...createFakes(), packHost: null });

    expect(await services.regions.fetchOffers()).toBeNull();
  });
});
