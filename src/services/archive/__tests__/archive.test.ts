import { type ArchiveFilter, EMPTY_FILTER } from '@/models/archive/archive-filter';
import type { Operation } from '@/models/operations/operation';
import { insertOperation } from '@/repositories/operations/operations';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import type { FakeApp } from '../../../../dev/fake-app';
import { buildClosedOperation } from '../../../../dev/testing/operation-builders';
import { startTestApp } from '../../../../dev/testing/test-app';
import { ARCHIVE_PAGE_SIZE } from '..';

async function startWithOperations(operations: Partial<Operation>[]) {
  const app = await startTestApp();
  for (const [index, fields] of operations.entries()) {
    await insertOperation(app.services.database, buildClosedOperation({ id: String(index), ...fields }));
  }
  return app;
}

async function findIds({ services }: FakeApp, filter: Partial<ArchiveFilter>) {
  return (await services.archive.findOperations({ ...EMPTY_FILTER, ...filter })).operations.map(({ id }) => id);
}

it('lists the newest operation first', async () => {
  const app = await startWithOperations([
    { startedAt: '2027-01-09T09:00:00.000Z' },
    { startedAt: '2027-01-08T09:00:00.000Z' },
  ]);

  expect(await findIds(app, {})).toEqual(['0', '1']);
});

it('pages through operations with equal start times without losing one', async () => {
  const { archive } = (await startWithOperations(Array(ARCHIVE_PAGE_SIZE + 3).fill({}))).services;

  const first = await archive.findOperations(EMPTY_FILTER);
  const second = await archive.findOperations(EMPTY_FILTER, first.nextCursor);

  expect(new Set([...first.operations, ...second.operations].map(({ id }) => id)).size).toBe(ARCHIVE_PAGE_SIZE + 3);
  expect(second.nextCursor).toBeNull();
});

it('filters by whole Berlin days', async () => {
  const startTimes = [
    '2027-01-07T22:59:59.999Z',
    '2027-01-07T23:00:00.000Z',
    '2027-01-09T22:59:59.999Z',
    '2027-01-09T23:00:00.000Z',
  ];
  const app = await startWithOperations(startTimes.map((startedAt) => ({ startedAt })));

  expect(await findIds(app, { dateRange: { from: '2027-01-08', to: '2027-01-09' } })).toEqual(['2', '1']);
});

describe('the text filter', () => {
  async function startWithDetailedOperation() {
    const app = await startWithOperations([{ address: DEMO_ADDRESSES.lindenallee20 }]);
    const { operations } = app.services;
    const { id } = await operations.startOperation({ address: DEMO_ADDRESSES.steindamm71 });
    await operations.updateOffence(id, { reason: 'Raub' });
    await operations.updateNotes(id, {
      fileRef: '023/1K/0412',
      caseNumber: 'V-778899',
      notes: 'Geschädigte Frau Özdemir',
    });
    await operations.addVehicle(id, 'Peter 23/2');
    await operations.saveDescription(
      id,
      { kind: 'suspect', number: 1 },
      { content: { text: 'Lederjacke', attributes: { weapon: ['Messer'] } } },
    );
    await operations.addAddendum(id, 'Video gesichert');
    return { ...app, id };
  }

  it.each([
    'steind 71',
    'SUEDERMOOR',
    'Südermoor'.normalize('NFD'),
    '023/1K/0412',
    '023-1k-0412',
    '0231K0412',
    '412',
    '778899',
    ' peter  23/2 ',
    'ozdemir',
    'jacke',
    'messer',
    'video',
    'raub steindamm',
  ])('finds the operation by %j', async (text) => {
    const app = await startWithDetailedOperation();

    expect(await findIds(app, { text })).toEqual([app.id]);
  });

  it.each(['raub lindenallee', 'Peter 23/3', '78899', 'weapon', "' OR 1=1 --"])('finds nothing by %j', async (text) => {
    expect(await findIds(await startWithDetailedOperation(), { text })).toEqual([]);
  });

  it('treats wildcard characters as punctuation', async () => {
    expect(await findIds(await startWithDetailedOperation(), { text: 'r*b [a-z]aub ra?b' })).toEqual([]);
  });

  it('accepts a pasted text of 100,000 characters', async () => {
    expect(await findIds(await startWithDetailedOperation(), { text: 'x'.repeat(100_000) })).toEqual([]);
  });

  it('pages through its matches, newest first', async () => {
    const operations = Array.from({ length: ARCHIVE_PAGE_SIZE + 2 }, (_, index) => ({
      reason: 'Raub',
      startedAt: new Date(Date.UTC(2026, 0, 100 - index)).toISOString(),
    }));
    const { archive } = (await startWithOperations(operations)).services;
    const filter = { ...EMPTY_FILTER, text: 'raub' };

    const second = await archive.findOperations(filter, (await archive.findOperations(filter)).nextCursor);

    expect(second.operations.map(({ id }) => Number(id))).toEqual([ARCHIVE_PAGE_SIZE, ARCHIVE_PAGE_SIZE + 1]);
  });

  it('finds a note that changed after an earlier search', async () => {
    const app = await startWithOperations([{}]);
    await findIds(app, { text: 'zeuge' });

    await app.services.operations.updateNotes('0', { notes: 'Zeuge meldet sich' });

    expect(await findIds(app, { text: 'zeuge' })).toEqual(['0']);
  });

  it('keeps no copy of deleted personal data', async () => {
    const app = await startWithOperations([{ notes: 'Frau Özdemir' }]);
    await findIds(app, { text: 'frau' });

    await app.services.operations.deletePersonalData('0');

    expect(await app.services.database.runQuery('SELECT * FROM archive_search')).toEqual([]);
  });

  it('indexes more operations than fit in one batch', async () => {
    const app = await startWithOperations(Array(600).fill({ reason: 'Raub' }));

    expect((await app.services.archive.getHeatmap({ ...EMPTY_FILTER, text: 'raub' })).scenes).toHaveLength(600);
  });
});

describe('the heatmap', () => {
  const { osterstrasse12, steindamm71 } = DEMO_ADDRESSES;

  it('has one point for each filtered operation', async () => {
    const app = await startWithOperations([{ address: osterstrasse12, reason: 'Raub' }, { address: steindamm71 }]);

    const { scenes } = await app.services.archive.getHeatmap({ ...EMPTY_FILTER, text: 'raub' });

    expect(scenes).toEqual([{ lat: osterstrasse12.lat, lng: osterstrasse12.lng }]);
  });

  it('names only addresses with several operations', async () => {
    const app = await startWithOperations([osterstrasse12, steindamm71, steindamm71].map((address) => ({ address })));

    const { hotspots } = await app.services.archive.getHeatmap(EMPTY_FILTER);

    expect(hotspots).toMatchObject([{ label: 'Steindamm 71', operationCount: 2 }]);
  });
});
