import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { divideArea, MAX_SECTOR_COUNT } from '@/models/navigation/search-area/divide-area';
import type { ReachQuery } from '@/models/navigation/search-area/find-reach';
import {
  getSectorName,
  getSectorStates,
  getSectorTitle,
  type SearchLog,
  type Sector,
  type SectorState,
  type Sighting,
} from '@/models/navigation/search-area/search';
import type { SearchArea } from '@/models/navigation/search-area/search-area';
import type { TravelMode } from '@/models/navigation/search-area/travel-mode';
import { getDeployedVehicles, type VehicleDeployment } from '@/models/operations/vehicle';
import {
  deleteSighting,
  findSectors,
  findSightings,
  findTravelMode,
  insertSectorChange,
  insertSighting,
  replaceSectors,
  saveTravelMode,
} from '@/repositories/navigation/searches';
import { findVehicles, insertVehicleTask } from '@/repositories/operations/vehicles';
import type { LoggedWrite } from '@/services/operations/operation-writer';

import { computeSearchArea } from './compute-search-area';
import type { NavigationContext } from './navigation-context';

type NewSighting = Omit<Sighting, 'id' | 'recordedAt'>;

export interface SearchOverview extends SearchLog {
  vehicles: VehicleDeployment[];
}

export interface SearchService {
  /** Returns the sightings and sectors of an operation, with every change of status, for its log and report. */
  getSearchLog(operationId: string): Promise<SearchLog>;
  getSearchOverview(operationId: string): Promise<SearchOverview>;
  getSearchArea(query: ReachQuery): Promise<SearchArea>;
  /** Null hides the radius. */
  setTravelMode(operationId: string, mode: TravelMode | null): Promise<void>;
  /** Also shows the radius on foot, if none is shown yet. */
  addSighting(operationId: string, sighting: NewSighting): Promise<void>;
  removeSighting(operationId: string, sightingId: string): Promise<void>;
  /** Undoes `removeSighting`, and keeps the original time of entry. */
  restoreSighting(operationId: string, sighting: Sighting): Promise<void>;
  /** Replaces the sectors by one open sector for each deployed vehicle, at most 12. */
  divideSearchArea(operationId: string, query: ReachQuery): Promise<void>;
  /** Logs a task for the vehicle. A sector that the vehicle held before is open again. */
  assignSector(operationId: string, sectorId: string, deploymentId: string): Promise<void>;
  /** Assigns each open sector to its proposed vehicle. */
  assignOpenSectors(operationId: string): Promise<void>;
  setSectorStatus(operationId: string, sectorId: string, status: 'open' | 'searched'): Promise<void>;
}

async function readSectorStates({ transaction, operation }: LoggedWrite) {
  const vehicles = await findVehicles(transaction, operation.id);
  return { vehicles, states: getSectorStates(await findSectors(transaction, operation.id), vehicles) };
}

function getSectorState(states: SectorState[], sectorId: string): SectorState {
  const state = states.find(({ sector }) => sector.id === sectorId);
  if (state === undefined) throw new Error(`The operation has no current sector with id "${sectorId}"`);
  return state;
}

export function createSearchService({ database, random, regions, operations }: NavigationContext): SearchService {
  const { runLoggedWrite } = operations;

  async function getSearchLog(operationId: string): Promise<SearchLog> {
    return {
      mode: await findTravelMode(database, operationId),
      sightings: await findSightings(database, operationId),
      sectors: await findSectors(database, operationId),
    };
  }

  async function getSearchArea(query: ReachQuery): Promise<SearchArea> {
    return computeSearchArea(await regions.getOpenPacks(), query);
  }

  async function writeAssignment({ transaction, loggedAt }: LoggedWrite, sector: Sector, deploymentId: string) {
    const text = t('navigation.sectors.task', { name: getSectorName(sector) });
    await insertSectorChange(transaction, sector.id, { status: 'assigned', deploymentId, changedAt: loggedAt });
    await insertVehicleTask(transaction, { id: random.createId(), deploymentId, text, assignedAt: loggedAt });
  }

  return {
    getSearchLog,
    getSearchArea,

    async getSearchOverview(operationId) {
      return { ...(await getSearchLog(operationId)), vehicles: await findVehicles(database, operationId) };
    },

    setTravelMode: (operationId, mode) =>
      runLoggedWrite(operationId, ({ transaction }) => saveTravelMode(transaction, operationId, mode)),

    addSighting: (operationId, sighting) =>
      runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        await saveTravelMode(transaction, operationId, (await findTravelMode(transaction, operationId)) ?? 'foot');
        await insertSighting(transaction, operationId, { ...sighting, id: random.createId(), recordedAt: loggedAt });
      }),

    removeSighting: (operationId, sightingId) =>
      runLoggedWrite(operationId, ({ transaction }) => deleteSighting(transaction, operationId, sightingId)),

    restoreSighting: (operationId, sighting) =>
      runLoggedWrite(operationId, ({ transaction }) => insertSighting(transaction, operationId, sighting)),

    async divideSearchArea(operationId, query) {
      const vehicleCount = getDeployedVehicles(await findVehicles(database, operationId)).length;
      if (vehicleCount === 0) {
        throw new UserError(
          `Operation "${operationId}" has no deployed vehicle`,
          t('navigation.sectors.errors.noVehicles'),
        );
      }
      const outlines = divideArea(await getSearchArea(query), Math.min(vehicleCount, MAX_SECTOR_COUNT));
      const sectors = outlines.map((outline) => ({
        ...outline,
        id: random.createId(),
        title: getSectorTitle(outline),
      }));
      await runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        await saveTravelMode(transaction, operationId, query.mode);
        await replaceSectors(transaction, operationId, sectors, loggedAt);
      });
    },

    assignSector: (operationId, sectorId, deploymentId) =>
      runLoggedWrite(operationId, async (write) => {
        const { vehicles, states } = await readSectorStates(write);
        if (!getDeployedVehicles(vehicles).some(({ id }) => id === deploymentId)) {
          throw new UserError(
            `No deployed vehicle with id "${deploymentId}"`,
            t('operations.errors.vehicleNotDeployed'),
          );
        }
        const held = states.find(({ status, vehicle }) => status === 'assigned' && vehicle?.id === deploymentId);
        if (held?.sector.id === sectorId) return;
        if (held !== undefined) {
          const change = { status: 'open', deploymentId: null, changedAt: write.loggedAt } as const;
          await insertSectorChange(write.transaction, held.sector.id, change);
        }
        await writeAssignment(write, getSectorState(states, sectorId).sector, deploymentId);
      }),

    assignOpenSectors: (operationId) =>
      runLoggedWrite(operationId, async (write) => {
        for (const { sector, status, vehicle } of (await readSectorStates(write)).states) {
          if (status === 'open' && vehicle !== null) await writeAssignment(write, sector, vehicle.id);
        }
      }),

    setSectorStatus: (operationId, sectorId, status) =>
      runLoggedWrite(operationId, async (write) => {
        const current = getSectorState((await readSectorStates(write)).states, sectorId);
        if (current.status === status) return;
        const deploymentId =
          status === 'searched' && current.status === 'assigned' ? (current.vehicle?.id ?? null) : null;
        await insertSectorChange(write.transaction, sectorId, { status, deploymentId, changedAt: write.loggedAt });
      }),
  };
}
