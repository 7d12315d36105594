import { HOUR_MS, MINUTE_MS } from '@/lib/berlin-time';
import { FIRST_SUSPECT } from '@/models/operations/description';
import { getOperationDurationMs, getTravelDurationMs } from '@/models/operations/lifecycle';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';
import { restartTestApp, startTestApp, TEST_START_TIME } from '../../../../dev/testing/test-app';

const content = { text: 'rote Jacke', attributes: {} };
const stagingDraft = { kind: 'staging', points: [DEMO_START_POSITION], label: '' };

it('refuses a second active operation', async () => {
  const { operations } = await startTestOperation();

  await expect(operations.startOperation({ address: DEMO_ADDRESSES.steindamm71 })).rejects.toThrow('still active');
});

it('keeps the first arrival time after a second tap', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.clock.advanceTime(MINUTE_MS);
  await operations.recordArrival(id);
  fakes.clock.advanceTime(MINUTE_MS);

  await operations.recordArrival(id);

  expect(getTravelDurationMs(await operations.getOperation(id))).toBe(MINUTE_MS);
});

it('logs the time of the tap, not the time at which the database is free', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.clock.advanceTime(MINUTE_MS);

  const arrival = operations.recordArrival(id);
  fakes.clock.advanceTime(MINUTE_MS);
  await arrival;

  expect(getTravelDurationMs(await operations.getOperation(id))).toBe(MINUTE_MS);
});

it('copies the notes and staging positions of the template at the address', async () => {
  const { templates, operations } = (await startTestApp()).services;
  const address = DEMO_ADDRESSES.osterstrasse12;
  await templates.saveTemplate({
    name: 'Kaufhaus',
    address,
    notes: 'Drei Ausgänge',
    stagingPositions: [{ label: 'Hof', ...DEMO_START_POSITION }],
  });

  const { id } = await operations.startOperation({ address });

  expect(await operations.getOperationRecord(id)).toMatchObject({
    operation: { notes: 'Drei Ausgänge' },
    shapes: [{ kind: 'staging', label: 'Hof' }],
  });
});

it('refuses a time of offence in the future', async () => {
  const { operations, id } = await startTestOperation();

  await expect(operations.updateOffence(id, { offenceAt: '2027-01-10T09:05:00.000Z' })).rejects.toThrow('is after');
});

it('finds operations by their start, excluding the end of the interval', async () => {
  const { operations } = await startTestOperation();

  expect(await operations.findOperationsBetween(TEST_START_TIME, '2027-01-11T00:00:00.000Z')).toHaveLength(1);
  expect(await operations.findOperationsBetween('2027-01-09T00:00:00.000Z', TEST_START_TIME)).toHaveLength(0);
});

it('finds operations at an address but not at its neighbour', async () => {
  const { operations } = await startTestOperation();
  const address = DEMO_ADDRESSES.hauptstrasse12;

  expect(await operations.findOperationsAtAddress(address)).toHaveLength(1);
  expect(await operations.findOperationsAtAddress({ ...address, houseNumber: '14' })).toHaveLength(0);
});

describe('a closed operation', () => {
  it.each([
    ['recordArrival', []],
    ['endOperation', []],
    ['addVehicle', ['Peter 14/1']],
    ['saveDescription', [FIRST_SUSPECT, { content }]],
    ['addShape', [stagingDraft]],
    ['addSecondaryLocation', [DEMO_ADDRESSES.steindamm71]],
    ['logEvent', ['arrest']],
    ['updateOffence', [{ reason: 'Raub' }]],
  ])('refuses %s', async (method, parameters) => {
    const { operations, id } = await startTestOperation();
    await operations.endOperation(id);

    await expect(operations[method](id, ...parameters)).rejects.toThrow('closed and read-only');
  });

  it('accepts a file reference', async () => {
    const { operations, id } = await startTestOperation();
    await operations.endOperation(id);

    await operations.updateNotes(id, { fileRef: ' 023/1K/0412 ' });

    expect((await operations.getOperation(id)).fileRef).toBe('023/1K/0412');
  });

  it('accepts a timed addendum', async () => {
    const { operations, fakes, id, getRecord } = await startTestOperation();
    await operations.endOperation(id);
    fakes.clock.advanceTime(HOUR_MS);

    await operations.addAddendum(id, 'Eintreffzeit war 10:05');

    expect((await getRecord()).addenda).toMatchObject([{ addedAt: '2027-01-10T10:00:00.000Z' }]);
  });
});

describe('with the device clock set back by an hour', () => {
  async function runOperation() {
    const { operations, fakes, id, getRecord } = await startTestOperation();
    fakes.clock.advanceTime(5 * MINUTE_MS);
    await operations.logEvent(id, 'arrest');
    fakes.clock.advanceTime(-HOUR_MS);
    await operations.logEvent(id, 'caution');
    fakes.clock.advanceTime(2 * MINUTE_MS);
    await operations.endOperation(id);
    return getRecord();
  }

  it('keeps the order of the log and notes the change', async () => {
    const { events } = await runOperation();

    expect(events.map(({ kind }) => kind)).toEqual(['arrest', 'clockSetBack', 'caution']);
  });

  it('keeps the elapsed time', async () => {
    const { operation } = await runOperation();

    expect(getOperationDurationMs(operation)).toBe(7 * MINUTE_MS);
  });
});

describe('drafts', () => {
  it('survive process death with their operation', async () => {
    const app = await startTestOperation();
    app.operations.drafts.setDraft('callSign', 'Peter 2');
    app.operations.drafts.setDraft('shape', stagingDraft);
    await app.operations.drafts.flushDrafts();

    const { operations } = (await restartTestApp(app)).services;

    expect(operations.activeStore.getState().operation).toMatchObject({ id: app.id, startedAt: TEST_START_TIME });
    expect(operations.drafts.store.getState().drafts).toEqual({ callSign: 'Peter 2', shape: stagingDraft });
  });

  it('are written again after a failed write', async () => {
    const app = await startTestOperation();
    app.fakes.conditions.setState({ database: 'failing' });
    app.operations.drafts.setDraft('callSign', 'Peter 2');
    await app.operations.drafts.flushDrafts();
    app.fakes.conditions.setState({ database: 'working' });

    await app.operations.drafts.flushDrafts();

    expect((await restartTestApp(app)).services.operations.drafts.store.getState().drafts).toEqual({
      callSign: 'Peter 2',
    });
  });

  it('of notes and descriptions are saved when the operation ends', async () => {
    const { operations, id, getRecord } = await startTestOperation();
    operations.drafts.setDraft('notes', { notes: 'Zeuge im 3. OG' });
    operations.drafts.setDraft('description:suspect:1', { subject: FIRST_SUSPECT, content });

    await operations.endOperation(id);

    expect(await getRecord()).toMatchObject({
      operation: { notes: 'Zeuge im 3. OG' },
      subjects: [{ versions: [content] }],
    });
  });
});
