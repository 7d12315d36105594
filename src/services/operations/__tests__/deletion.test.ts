import { FIRST_SUSPECT } from '@/models/operations/description';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';
import { startTestApp, TEST_START_TIME } from '../../../../dev/testing/test-app';

async function startFilledOperation() {
  const app = await startTestOperation();
  const { operations, fakes, id } = app;
  fakes.clock.advanceTime(60_000);
  await fakes.locationProvider.emitFix(DEMO_START_POSITION);
  await operations.assignTask(id, (await operations.addVehicle(id, 'Peter 14/1')).id, 'Absperrung');
  await operations.addShape(id, { kind: 'staging', points: [DEMO_START_POSITION], label: '' });
  await operations.addSecondaryLocation(id, DEMO_ADDRESSES.steindamm71);
  await operations.logEvent(id, 'arrest');
  await operations.updateNotes(id, { notes: 'Zeuge Müller' });
  await operations.addAddendum(id, 'Nachtrag');
  await operations.recorder.startRecording(id, FIRST_SUSPECT);
  await operations.recorder.stopRecording();
  operations.drafts.setDraft('callSign', 'Peter');
  await operations.drafts.flushDrafts();
  return app;
}

async function countRowsByTable(database) {
  const counts = {};
  for (const { name } of await database.runQuery("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    const [{ rowCount }] = await database.runQuery(`SELECT count(*) AS rowCount FROM ${name}`);
    counts[name] = rowCount;
  }
  return counts;
}

it('leaves no row of a deleted operation', async () => {
  const emptyCounts = await countRowsByTable((await startTestApp()).services.database);
  const { operations, services, id } = await startFilledOperation();

  await operations.deleteOperation(id);

  expect(await countRowsByTable(services.database)).toEqual(emptyCounts);
});

it('leaves no file of a deleted operation', async () => {
  const { operations, fakes, id } = await startFilledOperation();
  await fakes.fileStore.writeBytes(`operations/${id}/statement.pdf`, new Uint8Array(1));

  await operations.deleteOperation(id);

  expect(await fakes.fileStore.listFiles('operations')).toEqual([]);
});

it('removes the scene, secondary locations and sightings from the search history', async () => {
  const { operations, services, id } = await startFilledOperation();
  const { hauptstrasse12, steindamm71, osterstrasse12, osterstrasse40 } = DEMO_ADDRESSES;
  await services.navigation.addSighting(id, { ...osterstrasse12, seenAt: TEST_START_TIME, headingDegrees: null });
  for (const address of [hauptstrasse12, steindamm71, osterstrasse12, osterstrasse40]) {
    await services.addresses.addRecentLocation(address);
  }

  await operations.deleteOperation(id);

  expect(await services.addresses.getRecentLocations()).toEqual([osterstrasse40]);
});

it('stops tracking when the active operation is deleted', async () => {
  const { operations, fakes, id } = await startTestOperation();

  await operations.deleteOperation(id);

  expect([operations.activeStore.getState().operation, fakes.locationProvider.isBackgroundRunning()]).toEqual([
    null,
    false,
  ]);
});

it('deletes personal data and keeps the times', async () => {
  const { operations, fakes, id, getRecord } = await startFilledOperation();
  await operations.endOperation(id);
  const record = await getRecord();

  await operations.deletePersonalData(id);

  expect(await getRecord()).toEqual({
    ...record,
    operation: { ...record.operation, notes: '' },
    subjects: [],
    addenda: [],
  });
  expect(await fakes.fileStore.listFiles('operations')).toEqual([]);
});
