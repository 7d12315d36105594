import { listReferencedPaths, listTables } from '@/repositories/database/schema-catalog';

import { startFaultyApp } from '../../../../dev/testing/faulty-app';
import { createPaperworkFlow } from '../../../../dev/testing/paperwork-flow';
import { readAllRows } from '../../../../dev/testing/stored-data';
import { restartTestApp } from '../../../../dev/testing/test-app';

/** Runs the flow and returns the number of failed steps. With `isRetrying`, the user repeats a failed step. */
async function runFlow(app, { isRetrying }) {
  let failureCount = 0;
  for (const runStep of createPaperworkFlow(app).steps) {
    try {
      await runStep();
    } catch {
      failureCount += 1;
      if (!isRetrying) break;
      await runStep();
    }
  }
  return failureCount;
}

async function countRowsByTable(app) {
  return Object.entries(await readAllRows(app)).map(([table, rows]) => `${table}: ${rows.length}`);
}

let writeIndexes;
let expectedRowCounts;

beforeAll(async () => {
  const { app, counter } = await startFaultyApp(-1);
  await runFlow(app, { isRetrying: false });
  writeIndexes = Array.from({ length: counter.writeCount }, (_, index) => index);
  expectedRowCounts = await countRowsByTable(app);
});

it('reports each failed write, and stores everything once when the user retries', async () => {
  expect(writeIndexes.length).toBeGreaterThan(40);
  for (const writeIndex of writeIndexes) {
    const { app } = await startFaultyApp(writeIndex);

    const failureCount = await runFlow(app, { isRetrying: true });

    expect({ writeIndex, failureCount, rowCounts: await countRowsByTable(app) }).toEqual({
      writeIndex,
      failureCount: 1,
      rowCounts: expectedRowCounts,
    });
  }
});

it('leaves no orphan file and no dangling path after the next launch', async () => {
  for (const writeIndex of writeIndexes) {
    const { app } = await startFaultyApp(writeIndex);
    await runFlow(app, { isRetrying: false });

    const { fakes, services } = await restartTestApp(app);

    const storedPaths = (await fakes.fileStore.listFiles('')).map(({ path }) => path);
    const referencedPaths = await listReferencedPaths(services.database, await listTables(services.database));
    expect({ writeIndex, paths: storedPaths.sort() }).toEqual({ writeIndex, paths: referencedPaths.sort() });
  }
});
