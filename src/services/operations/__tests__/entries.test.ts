import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';

describe('vehicles', () => {
  it('logs a vehicle and its task with their times', async () => {
    const { operations, fakes, id, getRecord } = await startTestOperation();
    fakes.clock.advanceTime(21_000);
    const vehicle = await operations.addVehicle(id, 'peter 14/1');
    fakes.clock.advanceTime(19_000);

    await operations.assignTask(id, vehicle.id, 'Absperrung Nord');

    expect((await getRecord()).vehicles).toMatchObject([
      {
        callSign: 'Peter 14/1',
        addedAt: '2027-01-10T09:00:21.000Z',
        tasks: [{ text: 'Absperrung Nord', assignedAt: '2027-01-10T09:00:40.000Z' }],
      },
    ]);
  });

  it('adds only one of two simultaneous spellings of a call sign', async () => {
    const { operations, id } = await startTestOperation();

    const results = await Promise.allSettled([
      operations.addVehicle(id, 'Peter 14/1'),
      operations.addVehicle(id, 'PETER 14-1'),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { userMessage: 'Peter 14/1 ist bereits im Einsatz.' } },
    ]);
  });

  it('refuses a call sign without a letter or digit', async () => {
    const { operations, id } = await startTestOperation();

    await expect(operations.addVehicle(id, ' / ')).rejects.toThrow('letter or digit');
  });

  it('deploys a released vehicle again', async () => {
    const { operations, id, getRecord } = await startTestOperation();
    await operations.releaseVehicle(id, (await operations.addVehicle(id, 'Peter 14/1')).id);

    await operations.addVehicle(id, 'Peter 14/1');

    expect((await getRecord()).vehicles).toMatchObject([{ releasedAt: expect.any(String) }, { releasedAt: null }]);
  });

  it('refuses a task for a released vehicle', async () => {
    const { operations, id } = await startTestOperation();
    const vehicle = await operations.addVehicle(id, 'Peter 14/1');
    await operations.releaseVehicle(id, vehicle.id);

    await expect(operations.assignTask(id, vehicle.id, 'Absperrung')).rejects.toThrow('No deployed vehicle');
  });

  it('refuses to remove a vehicle that has a task', async () => {
    const { operations, id } = await startTestOperation();
    const vehicle = await operations.addVehicle(id, 'Peter 14/1');
    await operations.assignTask(id, vehicle.id, 'Absperrung');

    await expect(operations.removeVehicle(id, vehicle.id)).rejects.toThrow('tasks.length must be 0');
  });
});

describe('descriptions', () => {
  const saveText = ({ operations, id }, number, text) =>
    operations.saveDescription(id, { kind: 'suspect', number }, { content: { text, attributes: {} } });

  it('numbers the versions of each subject separately', async () => {
    const app = await startTestOperation();

    await saveText(app, 1, 'schwarze Jacke');
    await saveText(app, 2, 'Glatze');
    await saveText(app, 1, 'rote Jacke');

    expect((await app.getRecord()).subjects).toMatchObject([
      {
        number: 1,
        versions: [
          { number: 1, text: 'schwarze Jacke' },
          { number: 2, text: 'rote Jacke' },
        ],
      },
      { number: 2, versions: [{ number: 1, text: 'Glatze' }] },
    ]);
  });

  it('stores no version for unchanged content', async () => {
    const app = await startTestOperation();
    await saveText(app, 1, 'rote Jacke');

    expect(await saveText(app, 1, ' rote Jacke\n')).toBeNull();
  });

  it('refuses text beyond the limit', async () => {
    await expect(saveText(await startTestOperation(), 1, 'x'.repeat(5001))).rejects.toMatchObject({
      userMessage: 'Der Text darf höchstens 5.000 Zeichen lang sein.',
    });
  });

  it('cannot be overwritten in the database', async () => {
    const app = await startTestOperation();
    await saveText(app, 1, 'rote Jacke');

    await expect(app.services.database.runStatement("UPDATE description_versions SET text = ''")).rejects.toMatchObject(
      {
        message: expect.stringContaining('must not be updated'),
      },
    );
  });
});

describe('drawings', () => {
  const points = [DEMO_START_POSITION, offsetCoordinates(DEMO_START_POSITION, 20, 0)];

  it('refuses a cordon of two points', async () => {
    const { operations, id } = await startTestOperation();

    await expect(operations.addShape(id, { kind: 'cordon', points, label: '' })).rejects.toMatchObject({
      userMessage: 'Eine Fläche braucht mindestens 3 Punkte.',
    });
  });

  it('saves a road closure of two points', async () => {
    const { operations, id, getRecord } = await startTestOperation();

    await operations.addShape(id, { kind: 'cordonLine', points, label: 'Heußweg' });

    expect((await getRecord()).shapes).toMatchObject([{ kind: 'cordonLine', points }]);
  });

  it('restores a removed drawing with its original time', async () => {
    const { operations, id, getRecord } = await startTestOperation();
    const shape = await operations.addShape(id, { kind: 'cordonLine', points, label: '' });
    await operations.removeShape(id, shape.id);

    await operations.saveShape(shape);

    expect((await getRecord()).shapes).toEqual([shape]);
  });
});

it('logs a double tap on an event once', async () => {
  const { operations, id, getRecord } = await startTestOperation();

  await operations.logEvent(id, 'arrest');
  await operations.logEvent(id, 'arrest');

  expect((await getRecord()).events).toHaveLength(1);
});

it('refuses the same secondary location twice', async () => {
  const { operations, id } = await startTestOperation();
  await operations.addSecondaryLocation(id, DEMO_ADDRESSES.steindamm71);

  await expect(operations.addSecondaryLocation(id, DEMO_ADDRESSES.steindamm71)).rejects.toThrow('already');
});
