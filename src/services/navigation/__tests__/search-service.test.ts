import { findLaterTask, getSearchOrigin, getSectorStates } from '@/models/navigation/search-area/search';

import { SCENE, startGuidanceApp, startOperationAt } from '../../../../dev/testing/guidance-app';
import { toPosition } from '../../../../dev/testing/street-map';
import { TEST_START_TIME } from '../../../../dev/testing/test-app';

const query = { center: SCENE, mode: 'foot', elapsedSeconds: 300, headingDegrees: null };
const sighting = { label: 'Ringweg', ...toPosition(200, 800), seenAt: TEST_START_TIME, headingDegrees: 270 };

async function startSearch(vehicleCount, options) {
  const app = await startGuidanceApp(options);
  const operation = await startOperationAt(app);
  const { navigation, operations } = app.services;
  const vehicles = [];
  for (let vehicleNumber = 1; vehicleNumber <= vehicleCount; vehicleNumber += 1) {
    vehicles.push(await operations.addVehicle(operation.id, `Peter 23/${vehicleNumber}`));
  }
  if (vehicleCount > 0) await navigation.divideSearchArea(operation.id, query);
  const { sectors } = await navigation.getSearchLog(operation.id);

  async function describeSectors() {
    const overview = await navigation.getSearchOverview(operation.id);
    return getSectorStates(overview.sectors, overview.vehicles).map(
      ({ status, vehicle }) => `${status} ${vehicle?.callSign}`,
    );
  }
  return { app, navigation, operations, operation, id: operation.id, vehicles, sectors, describeSectors };
}

describe('search area', () => {
  it('follows the network of a pack', async () => {
    expect((await (await startSearch(0)).navigation.getSearchArea(query)).basis).toBe('network');
  });

  it('is a circle without a pack', async () => {
    expect((await (await startSearch(0, { hasPack: false })).navigation.getSearchArea(query)).basis).toBe('circle');
  });

  it('recentres on the sighting with the latest time, whatever the order of entry', async () => {
    const { navigation, operation, id } = await startSearch(0);
    await navigation.addSighting(id, sighting);
    await navigation.addSighting(id, { ...sighting, ...toPosition(0, 0), seenAt: '2027-01-10T08:58:00.000Z' });

    const origin = getSearchOrigin(operation, (await navigation.getSearchLog(id)).sightings);

    expect(origin).toEqual({ source: 'sighting', ...toPosition(200, 800), time: TEST_START_TIME, headingDegrees: 270 });
  });
});

it('restores a removed sighting with its time of entry', async () => {
  const { app, navigation, id } = await startSearch(0);
  await navigation.addSighting(id, sighting);
  const { sightings } = await navigation.getSearchLog(id);
  await navigation.removeSighting(id, sightings[0].id);
  app.fakes.clock.advanceTime(5000);

  await navigation.restoreSighting(id, sightings[0]);

  expect((await navigation.getSearchLog(id)).sightings).toEqual(sightings);
});

describe('sectors', () => {
  it('creates one open sector for each vehicle, with a proposal', async () => {
    expect(await (await startSearch(2)).describeSectors()).toEqual(['open Peter 23/1', 'open Peter 23/2']);
  });

  it('creates at most 12', async () => {
    expect((await startSearch(14)).sectors).toHaveLength(12);
  });

  it('refuses to divide without vehicles', async () => {
    const { navigation, id } = await startSearch(0);

    await expect(navigation.divideSearchArea(id, query)).rejects.toThrow('has no deployed vehicle');
  });

  it('points out a task that a vehicle was given after its sector', async () => {
    const { navigation, operations, id, vehicles } = await startSearch(2);
    await navigation.assignOpenSectors(id);

    await operations.assignTask(id, vehicles[1].id, 'Tatort sichern');

    const overview = await navigation.getSearchOverview(id);
    expect(getSectorStates(overview.sectors, overview.vehicles).map(findLaterTask)).toMatchObject([
      null,
      { text: 'Tatort sichern' },
    ]);
  });

  it('logs a timed task for each assignment', async () => {
    const { navigation, id, sectors } = await startSearch(2);

    await navigation.assignOpenSectors(id);

    const overview = await navigation.getSearchOverview(id);
    expect(overview.vehicles[0].tasks).toMatchObject([
      {
        text: `Fahndung Abschnitt ${sectors[0].title} · ${sectors[0].street}`,
        assignedAt: overview.sectors[0].changes[0].changedAt,
      },
    ]);
  });

  it("reopens a vehicle's sector when it gets another", async () => {
    const { navigation, id, sectors, vehicles, describeSectors } = await startSearch(2);
    await navigation.assignOpenSectors(id);

    await navigation.assignSector(id, sectors[1].id, vehicles[0].id);

    expect(await describeSectors()).toEqual(['open Peter 23/2', 'assigned Peter 23/1']);
  });

  it('reopens the sector of a released vehicle', async () => {
    const { navigation, operations, id, vehicles, describeSectors } = await startSearch(1);
    await navigation.assignOpenSectors(id);

    await operations.releaseVehicle(id, vehicles[0].id);

    expect(await describeSectors()).toEqual(['open undefined']);
  });

  it('records which vehicle has searched a sector', async () => {
    const { navigation, id, sectors } = await startSearch(1);
    await navigation.assignOpenSectors(id);

    await navigation.setSectorStatus(id, sectors[0].id, 'searched');

    expect((await navigation.getSearchLog(id)).sectors[0].changes).toMatchObject([
      { status: 'assigned', callSign: 'Peter 23/1' },
      { status: 'searched', callSign: 'Peter 23/1' },
    ]);
  });

  it('keeps replaced sectors in the log', async () => {
    const { navigation, id } = await startSearch(1);

    await navigation.divideSearchArea(id, query);

    expect((await navigation.getSearchLog(id)).sectors.map(({ replacedAt }) => replacedAt !== null)).toEqual([
      true,
      false,
    ]);
  });

  it('refuses changes to a closed operation', async () => {
    const { navigation, operations, id } = await startSearch(1);
    await operations.endOperation(id);

    await expect(navigation.assignOpenSectors(id)).rejects.toThrow('closed and read-only');
  });

  it('leaves no search log when the operation is deleted', async () => {
    const { navigation, operations, id } = await startSearch(1);
    await navigation.addSighting(id, sighting);
    await navigation.assignOpenSectors(id);
    await operations.endOperation(id);

    await operations.deleteOperation(id);

    expect(await navigation.getSearchLog(id)).toEqual({ mode: null, sightings: [], sectors: [] });
  });
});
